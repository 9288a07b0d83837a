import { OPEN_METEO_API_KEY, OPEN_METEO_BASE_URL } from '@env';
import type { UiServices } from '../components/common/UiServicesContext';
import type { Services } from '../types/services';
import { createStoreKitBilling } from './billing/createStoreKitBilling';
import { createUnavailableBilling } from './billing/createUnavailableBilling';
import { createAppLifecycle } from './createAppLifecycle';
import { createBackButton } from './createBackButton';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createDeviceLocale } from './createDeviceLocale';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLinks } from './createLinks';
import { createPositionProvider } from './createPositionProvider';
import { createReviewPrompter } from './createReviewPrompter';
import { createSystemClock } from './createSystemClock';
import { createNotifier } from './notifications/createNotifier';
import { createOpenMeteoClient } from './openMeteo/createOpenMeteoClient';
import ShimmerSkeleton from './ShimmerSkeleton';
import NativeStoreKitBilling from './specs/NativeStoreKitBilling';
import NativeWidgetTimeline from './specs/NativeWidgetTimeline';
import { createAndroidWidgetPublisher } from './widgets/createAndroidWidgetPublisher';
import { createIosWidgetPublisher } from './widgets/createIosWidgetPublisher';

export function createPhoneServices(): Services & UiServices {
  const appLifecycle = createAppLifecycle();
  const clock = createSystemClock();
  const storage = createKeyValueStorage();
  return {
    appLifecycle,
    backButton: createBackButton(),
    backgroundScheduler: createBackgroundScheduler(appLifecycle),
    billing: NativeStoreKitBilling
      ? createStoreKitBilling(NativeStoreKitBilling, storage, clock)
      : createUnavailableBilling(),
    clock,
    deviceLocale: createDeviceLocale(),
    haptics: createHaptics(),
    links: createLinks(),
    notifier: createNotifier(clock),
    positionProvider: createPositionProvider(),
    reviewPrompter: createReviewPrompter(),
    Skeleton: ShimmerSkeleton,
    storage,
    weatherClient: createOpenMeteoClient({
      // An empty value in .env counts as unset.
      baseUrl: OPEN_METEO_BASE_URL || undefined,
      apiKey: OPEN_METEO_API_KEY || undefined,
    }),
    widgetPublisher: NativeWidgetTimeline
      ? createIosWidgetPublisher(NativeWidgetTimeline)
      : createAndroidWidgetPublisher(clock),
  };
}
