import type { Unsubscribe } from '../../types/services';
import { selectAccessibleLocation } from '../selectors/access';
import { resetSelection, updateSelection } from '../slices/selection';
import type { AppThunk } from '../types';

/**
 * Selects the target of each pressed alert or deep link, then calls `showToday`. The only deep link
 * is the widgets' `highseat://today`, which has no parameters and shows the default location.
 */
export function subscribeToDeepLinks(
  showToday: () => void,
): AppThunk<Unsubscribe> {
  return (dispatch, getState, { links, notifier }) => {
    const unsubscribeFromLinks = links.subscribeToDeepLink(() => {
      dispatch(resetSelection());
      showToday();
    });
    const unsubscribeFromAlerts = notifier.subscribeToAlertPress(
      ({ locationId, date }) => {
        const isAccessible =
          selectAccessibleLocation(getState(), locationId) !== undefined;
        dispatch(
          isAccessible
            ? updateSelection({ locationId, date })
            : resetSelection(),
        );
        showToday();
      },
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromAlerts();
    };
  };
}
