import type { Page } from 'playwright-core';
import { openScenario } from '../../dev/browser/openScenario';
import {
  createPage,
  dragByTouch,
  openScenarioPage,
  PREVIEW_URL,
} from './browser';

async function findMapCenter(page: Page) {
  const map = page.getByRole('img', { name: 'Map with a pin' });
  // A trial click waits until the sheet has stopped moving.
  await map.click({ trial: true });
  const { x, y, width, height } = (await map.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMap(page: Page, distanceY: number): Promise<void> {
  const center = await findMapCenter(page);
  await dragByTouch(page, center, { ...center, y: center.y + distanceY });
}

/** Lifts one finger while the other still moves, as on a real screen. */
async function zoomMapByPinch(page: Page): Promise<void> {
  const { x, y } = await findMapCenter(page);
  const session = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 110; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - offset, y },
        { id: 1, x: x + offset, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [{ id: 1, x: x + 110, y }],
  });
  for (const offset of [115, 120, 125]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ id: 0, x: x - offset, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

// Both towns open 60 km wide on 358 pt. The 33 pt after the drag threshold are 5.6 km.
test.each([
  ['Uslar', /6\skm N of Uslar/],
  ['Winterberg', /4\skm N?E of Silbach/],
])(
  'a 40 pt drag from %s saves a location %s',
  async (town, expectedCaption) => {
    const page = await openScenarioPage('editor-new');
    await page.getByLabel('Search a town').pressSequentially(town);
    await page
      .getByRole('button', { name: new RegExp(`^${town},.*Germany`) })
      .first()
      .click();
    await page.getByText(`In ${town}`).waitFor();
    await dragMap(page, 40);
    await page.getByText(`In ${town}`).waitFor({ state: 'detached' });
    await page.getByRole('button', { name: 'Save' }).click();

    // The scenario starts with three locations.
    const newRow = page.getByRole('button', { name: /km \w+ of/ }).nth(3);
    expect(await newRow.textContent()).toMatch(expectedCaption);
  },
);

test('the map keeps its height while the sheet opens', async () => {
  const page = await openScenarioPage('locations-premium');
  await page.getByText('8 km SW of Heinade').waitFor();
  await page.getByLabel('Add a hunting ground').click();

  const heights = await page.getByLabel('Map with a pin').evaluate(
    map =>
      new Promise<number[]>(resolve => {
        const observedHeights: number[] = [];
        new ResizeObserver(() =>
          observedHeights.push(map.clientHeight),
        ).observe(map);
        setTimeout(() => resolve(observedHeights), 2000);
      }),
  );

  // The first height can precede the sheet's measurement of its container.
  expect(heights.length).toBeLessThanOrEqual(2);
});

test('dragging the map does not drag the sheet', async () => {
  const page = await openScenarioPage('editor-move');
  const initialCenter = await findMapCenter(page);
  await dragMap(page, 300);
  expect(await findMapCenter(page)).toEqual(initialCenter);
});

test('a pinch zooms in and leaves the position unchanged', async () => {
  const page = await openScenarioPage('editor-move');
  await zoomMapByPinch(page);
  await page.getByText('2 km', { exact: true }).first().waitFor();
  expect(await page.getByLabel('Longitude').inputValue()).toBe('9.58');
});

test('a double tap on Save creates one location', async () => {
  const page = await openScenarioPage('editor-pasted');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await page.getByText('New hunting ground').waitFor({ state: 'detached' });
  expect(await page.getByLabel(/^Options for/).count()).toBe(4);
});

test('the focused field stays above Save when the height shrinks as under a keyboard', async () => {
  const page = await openScenarioPage('editor-move');
  await page.getByLabel('Name').click();
  await page.setViewportSize({ width: 390, height: 420 });
  await page.waitForFunction(() => {
    const field = document.activeElement!;
    const { x, bottom } = field.getBoundingClientRect();
    return document.elementFromPoint(x + 1, bottom - 1) === field;
  });
  const save = (await page.getByLabel('Save').boundingBox())!;
  expect(save.y + save.height).toBeLessThanOrEqual(420);
});

test('the app loads no map data until a screen needs it', async () => {
  const page = await createPage();
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await openScenario(page, PREVIEW_URL, { scenario: 'today-premium' });
  await page.getByText('Roe deer').waitFor();
  expect(requestedUrls.join()).not.toContain('mapData');

  await page.getByLabel(/^Switch hunting ground/).click();
  await page.getByText('8 km SW of Heinade').waitFor();
  expect(requestedUrls.join()).toContain('mapData');
});
