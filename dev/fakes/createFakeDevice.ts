import type {
  Alert,
  AlertTarget,
  PermissionStatus,
} from '../../src/types/alert';
import type { BillingErrorReason } from '../../src/types/billing';
import type { PositionResult } from '../../src/types/location';
import type { WidgetSnapshot } from '../../src/types/widget';
import { createEmitter, type Emitter } from './createEmitter';
import type { WeatherSample } from './generateWeatherSample';

export interface FakeSubscription {
  productId: string;
  expiresAt: string;
  /** A `restorable` subscription is active in the store account but unknown to this device. */
  status: 'active' | 'expired' | 'restorable';
}

/** The inputs of the fakes and the outputs that they record. It is plain JSON. */
export interface FakeDeviceState {
  /** A fixed time in epoch milliseconds, or null for the system clock. */
  now: number | null;
  timeZone: string;
  languageCode: string;
  countryCode: string;
  isInForeground: boolean;
  weatherMode:
    'generated' | 'slow' | 'timeout' | 'errorStatus' | 'offline' | 'live';
  /** Replaces these variables in every generated sample. */
  weatherOverrides: Partial<WeatherSample>;
  position: PositionResult;
  positionMode: 'available' | 'slow';
  notificationPermission: PermissionStatus;
  /** The user's answer to the permission dialog. */
  notificationAnswer: PermissionStatus;
  notifierMode: 'available' | 'failing';
  billingMode: 'available' | 'slow' | BillingErrorReason;
  subscription: FakeSubscription | null;
  storageMode: 'available' | 'readFailure' | 'writeFailure';
  storageEntries: Record<string, string>;
  deliveredAlerts: Alert[];
  openedUrls: string[];
  purchaseCount: number;
  reviewRequestCount: number;
  weatherRequestCount: number;
  widgetSnapshot: WidgetSnapshot | null;
}

/** The phone as the tests and the preview's control panel operate it. */
export interface FakeDevice {
  getState: () => FakeDeviceState;
  updateState: (changes: Partial<FakeDeviceState>) => void;
  getNow: () => number;
  stateChanges: Emitter<Partial<FakeDeviceState>>;
  alertPresses: Emitter<AlertTarget>;
  appOpens: Emitter;
  backPresses: Emitter;
  backgroundJobs: Emitter;
  deepLinks: Emitter<string>;
  hapticPulses: Emitter;
  widgetRenders: Emitter;
}

const DEFAULT_STATE: FakeDeviceState = {
  now: null,
  timeZone: 'Europe/Berlin',
  languageCode: 'en',
  countryCode: 'DE',
  isInForeground: true,
  weatherMode: 'generated',
  weatherOverrides: {},
  position: { lat: 51.77, lon: 9.58 },
  positionMode: 'available',
  notificationPermission: 'denied',
  notificationAnswer: 'granted',
  notifierMode: 'available',
  billingMode: 'available',
  subscription: null,
  storageMode: 'available',
  storageEntries: {},
  deliveredAlerts: [],
  openedUrls: [],
  purchaseCount: 0,
  reviewRequestCount: 0,
  weatherRequestCount: 0,
  widgetSnapshot: null,
};

export function createFakeDevice(
  overrides: Partial<FakeDeviceState> = {},
): FakeDevice {
  let state = { ...DEFAULT_STATE, ...overrides };
  const stateChanges = createEmitter<Partial<FakeDeviceState>>();
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      void stateChanges.emit(changes);
    },
    getNow: () => state.now ?? Date.now(),
    stateChanges,
    alertPresses: createEmitter({ isBuffered: true }),
    appOpens: createEmitter(),
    backPresses: createEmitter(),
    backgroundJobs: createEmitter(),
    deepLinks: createEmitter({ isBuffered: true }),
    hapticPulses: createEmitter(),
    widgetRenders: createEmitter(),
  };
}
