import type { JSX } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { findWidgetEntry } from '../../domain/widgets/findWidgetEntry';
import type { Clock, WidgetPublisher } from '../../types/services';
import type { WidgetSnapshot } from '../../types/widget';
import ScoreWidget from '../../widgets/ScoreWidget';

// The class names in android/app/src/main/java/app/highseat/widgets.
const SMALL_WIDGET_NAME = 'TodayWidget';
const MEDIUM_WIDGET_NAME = 'ThreeDayWidget';

export function createAndroidWidgetPublisher(
  clock: Pick<Clock, 'getNow'>,
): WidgetPublisher {
  /** Android has no timeline, so each render selects the entry for the current time. */
  function renderSnapshot(
    snapshot: WidgetSnapshot,
    { widgetName, width, height }: WidgetInfo,
  ): JSX.Element {
    const entry = findWidgetEntry(snapshot, clock.getNow());
    const size = widgetName === SMALL_WIDGET_NAME ? 'small' : 'medium';
    return <ScoreWidget content={entry[size]} width={width} height={height} />;
  }

  return {
    async publish(snapshot) {
      for (const widgetName of [SMALL_WIDGET_NAME, MEDIUM_WIDGET_NAME]) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: widgetInfo => renderSnapshot(snapshot, widgetInfo),
        });
      }
    },
    registerSnapshotLoader(loadSnapshot) {
      registerWidgetTaskHandler(
        async ({ widgetAction, widgetInfo, renderWidget }) => {
          if (widgetAction !== 'WIDGET_DELETED') {
            renderWidget(renderSnapshot(await loadSnapshot(), widgetInfo));
          }
        },
      );
    },
  };
}
