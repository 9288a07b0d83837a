import type { WidgetPublisher } from '../../types/services';
import type { Spec as WidgetTimelineModule } from '../specs/NativeWidgetTimeline';

export function createIosWidgetPublisher(
  widgetTimeline: WidgetTimelineModule,
): WidgetPublisher {
  return {
    publish: snapshot =>
      widgetTimeline.publishSnapshot(JSON.stringify(snapshot)),
    // The WidgetKit extension runs no JavaScript. It reads the last published snapshot.
    registerSnapshotLoader: () => undefined,
  };
}
