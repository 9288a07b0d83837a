import type { JSX } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from './App';
import type { UiServices } from './components/common/UiServicesContext';
import { createI18n } from './i18n/createI18n';
import { createStoreLoader } from './store/createStoreLoader';
import { runBackgroundJob } from './store/thunks/backgroundJob';
import { buildCurrentWidgetSnapshot } from './store/thunks/widgets';
import type { Services } from './types/services';

/** Registers the root component and the headless tasks on one store, and returns that component. */
export function registerApp(
  services: Services & UiServices,
): () => JSX.Element {
  const i18n = createI18n(services.deviceLocale.getLanguageCodes());
  const loadStore = createStoreLoader(services, i18n.t);

  services.backgroundScheduler.registerJob(async () => {
    const store = await loadStore();
    await store.dispatch(runBackgroundJob());
  });
  services.widgetPublisher.registerSnapshotLoader(async () => {
    const store = await loadStore();
    return store.dispatch(buildCurrentWidgetSnapshot());
  });

  function Root(): JSX.Element {
    return <App i18n={i18n} loadStore={loadStore} uiServices={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
  return Root;
}
