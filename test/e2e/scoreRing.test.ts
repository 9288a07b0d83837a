import type { Page } from 'playwright-core';
import {
  openScenario,
  type PhoneOptions,
} from '../../dev/browser/openScenario';
import { createPage, PREVIEW_URL } from './browser';

const SCORE = 88;
const ANIMATION_DURATION_MS = 600;

/** The page's timers and animation frames run only during `page.clock.runFor`. */
async function openWithPausedClock(options?: PhoneOptions): Promise<Page> {
  const page = await createPage(options);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await openScenario(page, PREVIEW_URL, { scenario: 'today-offline-at-dusk' });
  await page.getByLabel(`General, Score ${SCORE}`).waitFor();
  return page;
}

async function getFilledPercent(page: Page): Promise<number> {
  const arc = page.getByLabel(/^General/).locator('path[stroke-dasharray]');
  const length = parseFloat((await arc.getAttribute('stroke-dasharray'))!);
  const offset = parseFloat((await arc.getAttribute('stroke-dashoffset'))!);
  return 100 * (1 - offset / length);
}

test('the ring is partly filled during its animation', async () => {
  const page = await openWithPausedClock();
  await page.clock.runFor(ANIMATION_DURATION_MS / 4);
  const filledPercent = await getFilledPercent(page);
  expect(filledPercent).toBeGreaterThan(10);
  expect(filledPercent).toBeLessThan(SCORE - 10);
});

test('the animation ends at the score', async () => {
  const page = await openWithPausedClock();
  await page.clock.runFor(ANIMATION_DURATION_MS + 100);
  expect(await getFilledPercent(page)).toBeCloseTo(SCORE);
});

test('reduced motion skips the animation', async () => {
  const page = await openWithPausedClock({ reducedMotion: 'reduce' });
  await page.clock.runFor(ANIMATION_DURATION_MS / 4);
  expect(await getFilledPercent(page)).toBeCloseTo(SCORE);
});
