import {
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { selectDayForecast } from '../selectors/scores';
import {
  selectVisibleDate,
  selectVisibleLocation,
} from '../selectors/selection';
import { setClock } from '../slices/clock';
import { setForecast } from '../slices/forecasts';
import { updateSettings } from '../slices/settings';
import type { RootState } from '../types';

const SETUP = {
  locations: [SOLLING, HARZ],
  forecasts: [generateForecastCache(SOLLING, SAMPLE_NOW)],
};

function selectVisibleScores(state: RootState) {
  return selectDayForecast(
    state,
    selectVisibleLocation(state),
    selectVisibleDate(state),
  )!.scores;
}

test.each([
  [
    'a minute tick',
    setClock({
      now: SAMPLE_NOW + MS_PER_MINUTE,
      deviceTimeZone: 'Europe/Berlin',
    }),
  ],
  ['a change of the wind unit', updateSettings({ units: 'ms' })],
  [
    "another location's forecast",
    setForecast(generateForecastCache(HARZ, SAMPLE_NOW)),
  ],
])('%s recomputes no score', async (_description, action) => {
  const { store } = await createTestStore(SETUP);
  const previousScores = selectVisibleScores(store.getState());

  store.dispatch(action);

  expect(selectVisibleScores(store.getState())).toBe(previousScores);
});

test('a change of nightOffsetMin recomputes the scores', async () => {
  const { store } = await createTestStore(SETUP);
  const previousScores = selectVisibleScores(store.getState());

  store.dispatch(updateSettings({ nightOffsetMin: 0 }));

  expect(selectVisibleScores(store.getState()).roe).not.toEqual(
    previousScores.roe,
  );
});
