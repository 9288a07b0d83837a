import {
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import {
  selectVisibleDate,
  selectVisibleLocation,
} from '../selectors/selection';
import { selectWeekForecasts } from '../selectors/week';
import { updateSelection } from '../slices/selection';
import type { RootState } from '../types';

/** Returns the state of a free user after a request for Monday at the second location. */
async function buildStateWithLockedSelection(): Promise<RootState> {
  const { store } = await createTestStore({
    locations: [SOLLING, HARZ],
    forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW)],
  });
  store.dispatch(updateSelection({ locationId: HARZ.id, date: '2027-10-11' }));
  return store.getState();
}

test('the default location replaces a locked selection', async () => {
  const state = await buildStateWithLockedSelection();
  expect(selectVisibleLocation(state).id).toBe(SOLLING.id);
});

test('today replaces a locked selection', async () => {
  const state = await buildStateWithLockedSelection();
  expect(selectVisibleDate(state)).toBe('2027-10-09');
});

test('Week gets no forecast for a locked date that the cache covers', async () => {
  const state = await buildStateWithLockedSelection();
  expect(selectWeekForecasts(state).map(({ date }) => date)).toEqual([
    '2027-10-09',
  ]);
});
