import { buildWidgetSnapshot } from '../../domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '../../types/widget';
import { selectWidgetSource } from '../selectors/widgets';
import type { AppThunk } from '../types';

/** Reads the clock service, because `state.clock` does not advance while the UI is unmounted. */
export function buildCurrentWidgetSnapshot(): AppThunk<WidgetSnapshot> {
  return (_dispatch, getState, { clock, t }) =>
    buildWidgetSnapshot(t, selectWidgetSource(getState()), clock.getNow());
}

export function publishWidgetSnapshot(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { widgetPublisher }) =>
    widgetPublisher.publish(dispatch(buildCurrentWidgetSnapshot()));
}
