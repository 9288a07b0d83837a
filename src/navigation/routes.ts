import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScoreId } from '../types/species';

export type AboutPage =
  'score' | 'disclaimers' | 'privacy' | 'terms' | 'sources' | 'licenses';

/** The action that Paywall completes after a purchase. */
export type PaywallIntent =
  | { type: 'addLocation' }
  | { type: 'setDefaultLocation'; locationId: string }
  | { type: 'openDate'; date: string }
  | { type: 'setLeadDays'; leadDays: number };

// No route selects a location or a date. Screens read both from the store, which applies the entitlement.
export type TabParamList = {
  Today: undefined;
  Week: undefined;
  SunMoon: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Detail: { scoreId: ScoreId };
  Settings: undefined;
  Locations: { isAdding: boolean } | undefined;
  Notifications: undefined;
  About: { page: AboutPage };
  Paywall: { intent: PaywallIntent } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
