import type { Alert, AlertTarget, PermissionStatus } from './alert';
import type { Entitlement, Plan } from './billing';
import type { Location, PositionResult } from './location';
import type { ForecastError, WeatherHour } from './weather';
import type { WidgetSnapshot } from './widget';

export type Unsubscribe = () => void;

export interface FetchedForecast {
  timeZone: string;
  elevationM: number;
  hours: WeatherHour[];
}

export type ForecastResult = FetchedForecast | { error: ForecastError };

export interface WeatherClient {
  /** Requests yesterday and `dayCount` dates from today on. A failed request resolves with `error`. */
  fetchForecast: (
    location: Location,
    dayCount: number,
  ) => Promise<ForecastResult>;
}

export interface KeyValueStorage {
  /** Maps a missing key to null. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow: () => number;
  /** Returns the IANA zone of the device. */
  getTimeZone: () => string;
  /** Calls `listener` at the start of each minute. */
  subscribeToTick: (listener: () => void) => Unsubscribe;
}

export interface AppLifecycle {
  /**
   * Calls `listener` once per app open: at once if the app is in the foreground, and on each later
   * change from the background to the foreground. A system dialog over the app is not such a change.
   */
  subscribeToOpen: (listener: () => void) => Unsubscribe;
  isInForeground: () => boolean;
}

export interface DeviceLocale {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  /** Returns the ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode: () => string;
}

export interface PositionProvider {
  /** Requests the permission, then one approximate position with a timeout of 15 s. */
  requestPosition: () => Promise<PositionResult>;
}

/** Each promise rejects with a `BillingError`. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (productId: string) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  onEntitlementChange: (
    listener: (entitlement: Entitlement) => void,
  ) => Unsubscribe;
}

export interface Notifier {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Delivers `alert` now, without sound or vibration. */
  schedule: (alert: Alert) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes each alert whose `dateStart` is in the future. */
  cancelFuture: () => Promise<void>;
  /** Also delivers a press that precedes the subscription, such as the one that started the app. */
  subscribeToAlertPress: (
    listener: (target: AlertTarget) => void,
  ) => Unsubscribe;
}

export interface BackgroundScheduler {
  /** Asks the system to run `job` about every 6 h, also while the app is terminated. */
  registerJob: (job: () => Promise<void>) => void;
}

export interface WidgetPublisher {
  publish: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Registers the source of the snapshot for renders that the system starts. */
  registerSnapshotLoader: (loadSnapshot: () => Promise<WidgetSnapshot>) => void;
}

export interface ReviewPrompter {
  requestReview: () => void;
}

export interface Links {
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  openSubscriptionManagement: (productId: string | null) => Promise<void>;
  /** Calls `listener` with the URL that started the app, if any, and with each later one. */
  subscribeToDeepLink: (listener: (url: string) => void) => Unsubscribe;
}

export interface Haptics {
  triggerSelection: () => void;
}

export interface BackButton {
  /** While subscribed, Android's back button calls `listener` and does not navigate. */
  subscribeToPress: (listener: () => void) => Unsubscribe;
}

/** The dependencies of the store on the device and the network. An entry point creates them. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clock: Clock;
  deviceLocale: DeviceLocale;
  links: Links;
  notifier: Notifier;
  positionProvider: PositionProvider;
  reviewPrompter: ReviewPrompter;
  storage: KeyValueStorage;
  weatherClient: WeatherClient;
  widgetPublisher: WidgetPublisher;
}
