import type { UiServices } from '../../src/components/common/UiServicesContext';
import { createOpenMeteoClient } from '../../src/services/openMeteo/createOpenMeteoClient';
import type { Links, Services } from '../../src/types/services';
import { createFakeBackButton } from './createFakeBackButton';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClock } from './createFakeClock';
import type { FakeDevice } from './createFakeDevice';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWeatherAdapter } from './createFakeWeatherAdapter';
import FakeSkeleton from './FakeSkeleton';
import { SLOW_RESPONSE_MS, waitForDelay } from './waitForDelay';

function createFakeLinks(device: FakeDevice): Links {
  function openUrl(url: string): Promise<void> {
    device.updateState({ openedUrls: [...device.getState().openedUrls, url] });
    return Promise.resolve();
  }
  return {
    openUrl,
    openSystemSettings: () => openUrl('system:settings'),
    openSubscriptionManagement: productId =>
      openUrl(`store:subscriptions/${productId ?? ''}`),
    subscribeToDeepLink: device.deepLinks.subscribe,
  };
}

export function createFakeServices(device: FakeDevice): Services & UiServices {
  return {
    appLifecycle: {
      isInForeground: () => device.getState().isInForeground,
      subscribeToOpen(listener) {
        listener();
        return device.appOpens.subscribe(listener);
      },
    },
    backButton: createFakeBackButton(device),
    backgroundScheduler: { registerJob: device.backgroundJobs.subscribe },
    billing: createFakeBilling(device),
    clock: createFakeClock(device),
    deviceLocale: {
      getLanguageCodes: () => [device.getState().languageCode],
      getCountryCode: () => device.getState().countryCode,
    },
    haptics: { triggerSelection: () => void device.hapticPulses.emit() },
    links: createFakeLinks(device),
    notifier: createFakeNotifier(device),
    positionProvider: {
      async requestPosition() {
        if (device.getState().positionMode === 'slow') {
          await waitForDelay(SLOW_RESPONSE_MS);
        }
        return device.getState().position;
      },
    },
    reviewPrompter: {
      requestReview: () =>
        device.updateState({
          reviewRequestCount: device.getState().reviewRequestCount + 1,
        }),
    },
    Skeleton: FakeSkeleton,
    storage: createFakeStorage(device),
    weatherClient: createOpenMeteoClient({
      adapter: createFakeWeatherAdapter(device),
    }),
    widgetPublisher: {
      publish(widgetSnapshot) {
        device.updateState({ widgetSnapshot });
        return Promise.resolve();
      },
      registerSnapshotLoader: loadSnapshot =>
        device.widgetRenders.subscribe(async () =>
          device.updateState({ widgetSnapshot: await loadSnapshot() }),
        ),
    },
  };
}
