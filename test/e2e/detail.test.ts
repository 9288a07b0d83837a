import type { Locator, Page } from 'playwright-core';
import { PLOT_INSETS } from '../../src/components/detail/chartLayout';
import { dragByTouch, openScenarioPage } from './browser';

let page: Page;
let chart: Locator;

beforeEach(async () => {
  page = await openScenarioPage('detail-roe', { reducedMotion: 'reduce' });
  chart = page.getByRole('slider', { name: 'Score by hour' });
  // The factor list mounts after the chart, and the screen cannot scroll without it.
  await waitForSelectedTime('19:00');
});

/** Returns the point at half the chart's height above `hour` on its time axis. */
async function getHourPoint(hour: number): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await chart.boundingBox())!;
  const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
  return {
    x: x + PLOT_INSETS.left + (plotWidth * hour) / 24,
    y: y + height / 2,
  };
}

async function waitForSelectedTime(time: string): Promise<void> {
  await page.getByText(`What drives the score at ${time}`).waitFor();
}

async function getCursorX(): Promise<number> {
  const cursor = (await page.getByTestId('chart-cursor').elementHandle())!;
  await cursor.waitForElementState('stable');
  const { x, width } = (await cursor.boundingBox())!;
  return x + width / 2;
}

test('a touch drag shows the values of the hour at which it ends', async () => {
  await dragByTouch(page, await getHourPoint(19), await getHourPoint(0));
  await waitForSelectedTime('00:00');

  expect(await chart.getAttribute('aria-valuetext')).toBe(
    '00:00, Score 0, night',
  );
  expect(await page.getByText('5 h 16 min after sunset').isVisible()).toBe(
    true,
  );
});

test('the cursor follows a touch drag', async () => {
  const endPoint = await getHourPoint(12);

  await dragByTouch(page, await getHourPoint(3), endPoint);
  await waitForSelectedTime('12:00');

  expect(await getCursorX()).toBeCloseTo(endPoint.x, 0);
});

test('the cursor follows an hour step after a drag', async () => {
  await dragByTouch(page, await getHourPoint(3), await getHourPoint(12));
  await waitForSelectedTime('12:00');

  await page.getByRole('button', { name: 'Next hour' }).click();
  await waitForSelectedTime('13:00');

  expect(await getCursorX()).toBeCloseTo((await getHourPoint(13)).x, 0);
});

test('a tap selects the nearest hour', async () => {
  const { x, y } = await getHourPoint(9.3);

  await page.touchscreen.tap(x, y);
  await waitForSelectedTime('09:00');

  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^09:00/);
});

test('a vertical drag on the chart scrolls and keeps the hour', async () => {
  const startPoint = await getHourPoint(9);

  await dragByTouch(page, startPoint, {
    x: startPoint.x + 12,
    y: startPoint.y - 200,
  });

  expect((await getHourPoint(9)).y).toBeLessThan(startPoint.y - 100);
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^19:00/);
});
