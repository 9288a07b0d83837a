import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { SAMPLE_NOW } from '../../dev/sampleData';
import { openDetail, scrubThroughHours } from '../../test/detailScreen';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import {
  getMemoizedDayForecast,
  getMemoizedGeneralScore,
} from '../store/selectors/scores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/calendar';

/** The widget snapshot has scored its dates by then. */
const WIDGET_PUBLICATION_MS = 2000;

let device: FakeDevice;

function countComputations(): number {
  return (
    getMemoizedDayForecast.resultsCount() +
    getMemoizedGeneralScore.resultsCount()
  );
}

beforeEach(async () => {
  device = await renderApp({ isPremium: true });
  await pressControl('Week');
  await pressControl('Compare', 'radio');
  await advanceTimers(WIDGET_PUBLICATION_MS);
  getMemoizedDayForecast.resetResultsCount();
  getMemoizedGeneralScore.resetResultsCount();
});

test('a minute tick recomputes no score', async () => {
  await performAction(() =>
    device.updateState({ now: SAMPLE_NOW + MS_PER_MINUTE }),
  );

  expect(countComputations()).toBe(0);
});

test('a tab switch recomputes no score', async () => {
  await pressControl('Sun & Moon');
  await pressControl('Today');
  await pressControl('Week');

  expect(countComputations()).toBe(0);
});

test('a scrub recomputes no score', async () => {
  await pressControl('Today');
  await openDetail('Roe deer');

  await scrubThroughHours([19, 10, 0]);

  expect(countComputations()).toBe(0);
});

test('a new forecast recomputes the scores', async () => {
  await performAction(() =>
    device.updateState({ now: SAMPLE_NOW + MS_PER_HOUR }),
  );

  expect(countComputations()).toBeGreaterThan(0);
});
