import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type JSX } from 'react';
import SheetProvider from '../components/common/SheetProvider';
import { useAppDispatch } from '../hooks/useAppStore';
import NightOffsetPrompt from '../screens/connected/NightOffsetPrompt';
import SaveFailureBanner from '../screens/connected/SaveFailureBanner';
import { subscribeToDeepLinks } from '../store/thunks/deepLinks';
import { colors } from '../theme/colors';
import { fonts } from '../theme/typography';
import RootStack from './RootStack';
import type { RootStackParamList } from './routes';
import { navigateToToday } from './useAppNavigation';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
  },
  // Each weight is a font family of its own. A numeric weight would select a system font on Android.
  fonts: {
    ...DarkTheme.fonts,
    medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  },
};

export default function NavigationRoot(): JSX.Element {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    function showToday(): void {
      if (navigationRef.getCurrentRoute()?.name !== 'Onboarding') {
        navigateToToday(navigationRef);
      }
    }
    return isReady ? dispatch(subscribeToDeepLinks(showToday)) : undefined;
  }, [dispatch, isReady, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <RootStack />
        <NightOffsetPrompt />
      </SheetProvider>
      <SaveFailureBanner />
    </NavigationContainer>
  );
}
