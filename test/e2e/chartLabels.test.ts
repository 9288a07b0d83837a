import type { Locator } from 'playwright-core';
import { openScenario } from '../../dev/browser/openScenario';
import { createPage, PREVIEW_URL } from './browser';

/** Runs in the page. Returns the horizontal distance between each two adjacent texts of the lowest row. */
function measureTextGaps(elements: Element[]): number[] {
  const boxes = elements.map(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  });
  const rowBoxes = boxes.filter(box => box.top === boxes.at(-1)!.top);
  return rowBoxes
    .slice(1)
    .map((box, index) => box.left - rowBoxes[index]!.right);
}

describe.each([
  { scenario: 'detail-23-hours', chartName: /^Score by hour/ },
  { scenario: 'detail-polar-night', chartName: /moonlight from/ },
  { scenario: 'sun-moon-23-hours', chartName: /^Paths of the sun/ },
])(
  'the hour labels of $scenario at 320 pt and font scale 1.3',
  ({ scenario, chartName }) => {
    let labels: Locator;

    beforeEach(async () => {
      const page = await createPage({ viewport: { width: 320, height: 568 } });
      await openScenario(page, PREVIEW_URL, { scenario, fontScale: '1.3' });
      labels = page.getByLabel(chartName).getByText(/^\d\d$/);
      await labels.last().waitFor();
    });

    test('follow the font scale', async () => {
      const fontSize = await labels
        .last()
        .evaluate(label => getComputedStyle(label).fontSize);

      expect(fontSize).toBe('15.6px');
    });

    test('are at least 4 pt apart', async () => {
      const gaps = await labels.evaluateAll(measureTextGaps);

      expect(gaps.length).toBeGreaterThanOrEqual(3);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(4);
    });
  },
);
