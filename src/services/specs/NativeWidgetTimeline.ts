import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a serialized `WidgetSnapshot` in the App Group and reloads the widgets' timelines. */
  publishSnapshot: (json: string) => Promise<void>;
}

/** Null on Android. ios/Highseat/WidgetTimelineModule.mm is the implementation. */
export default TurboModuleRegistry.get<Spec>('WidgetTimeline');
