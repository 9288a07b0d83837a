import type { Browser, FrameLocator, Page } from 'playwright-core';
import { launchChromium } from '../../dev/browser/launchChromium';
import {
  createPhonePage,
  openScenario,
  type PhoneOptions,
} from '../../dev/browser/openScenario';

const DRAG_STEP_COUNT = 12;

export const PREVIEW_URL = process.env.PREVIEW_URL!;

interface Point {
  x: number;
  y: number;
}

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);
afterAll(() => browser.close());

export function createPage(options?: PhoneOptions): Promise<Page> {
  return createPhonePage(browser, options);
}

export async function openScenarioPage(
  scenario: string,
  options?: PhoneOptions,
): Promise<Page> {
  const page = await createPage(options);
  await openScenario(page, PREVIEW_URL, { scenario });
  return page;
}

/** Opens a window that is wide enough for the control panel. `app` is the iframe beside it. */
export async function openPanelPage(
  query = '',
): Promise<{ page: Page; app: FrameLocator }> {
  const page = await createPage({ viewport: { width: 1280, height: 900 } });
  await page.goto(PREVIEW_URL + query);
  return { page, app: page.frameLocator('iframe') };
}

/** Drags one finger from `start` to `end`, in CSS pixels. */
export async function dragByTouch(
  page: Page,
  start: Point,
  end: Point,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
