import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
  type BottomTabNavigationProp,
} from '@react-navigation/bottom-tabs';
import type { EventArg } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon, { type IconName } from '../components/common/Icon';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import SunMoonScreen from '../screens/SunMoonScreen';
import TodayScreen from '../screens/TodayScreen';
import WeekScreen from '../screens/WeekScreen';
import { selectAccess } from '../store/selectors/access';
import { updateSelection } from '../store/slices/selection';
import { colors } from '../theme/colors';
import { typography } from '../theme/typography';
import type { RootScreenProps, TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'accent' : 'textCaption'} />
    ),
  };
}

export default function TabNavigator({
  navigation,
}: RootScreenProps<'Tabs'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isPremium } = useAppSelector(selectAccess);

  /** A press from another tab keeps the date, which Today shares with Sun & Moon. */
  function handleTodayPress(isFocused: boolean): void {
    if (isFocused) {
      dispatch(updateSelection({ date: null }));
    }
  }

  function handleWeekPress(
    event: EventArg<'tabPress', true, unknown>,
    tabNavigation: BottomTabNavigationProp<TabParamList, 'Week'>,
  ): void {
    if (!isPremium) {
      // The default action would run last and close Paywall, so the tab is selected here first.
      event.preventDefault();
      tabNavigation.jumpTo('Week');
      navigation.navigate('Paywall');
    }
  }

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textCaption,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={buildTabOptions(t('common.today'), 'gauge')}
        listeners={tab => ({
          tabPress: () => handleTodayPress(tab.navigation.isFocused()),
        })}
      />
      <Tab.Screen
        name="Week"
        component={WeekScreen}
        options={buildTabOptions(t('common.screen.week'), 'calendar-week')}
        listeners={tab => ({
          tabPress: event => handleWeekPress(event, tab.navigation),
        })}
      />
      <Tab.Screen
        name="SunMoon"
        component={SunMoonScreen}
        options={buildTabOptions(
          t('common.screen.sunMoon'),
          'theme-light-dark',
        )}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopWidth: 1 },
});
