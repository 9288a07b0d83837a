import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import AboutScreen from '../screens/AboutScreen';
import DetailScreen from '../screens/DetailScreen';
import LocationsScreen from '../screens/LocationsScreen';
import NotificationsScreen from '../screens/NotificationsScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PaywallScreen from '../screens/PaywallScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { selectHasLocation } from '../store/selectors/selection';
import type { RootStackParamList } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export default function RootStack(): JSX.Element {
  const hasLocation = useAppSelector(selectHasLocation);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasLocation ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen
            name="Detail"
            component={DetailScreen}
            // From iOS 26 the back swipe starts anywhere, which would intercept a drag on the chart.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Locations" component={LocationsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
