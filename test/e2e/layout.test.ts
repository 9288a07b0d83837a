import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { findLayoutProblems } from '../../dev/browser/findLayoutProblems';
import { openScenario, waitUntilIdle } from '../../dev/browser/openScenario';
import { createPage, PREVIEW_URL } from './browser';

const SCENARIO_DIRECTORY = resolve(__dirname, '../../dev/preview/scenarios');
const SCENARIO_FILE_TIMEOUT_MS = 600_000;

const scenarioFiles = readdirSync(SCENARIO_DIRECTORY).filter(fileName =>
  fileName.endsWith('.scenarios.ts'),
);

test.each(scenarioFiles)(
  'each state of %s fits a 320 pt phone in German',
  async fileName => {
    const { scenarios } = jest.requireActual(
      resolve(SCENARIO_DIRECTORY, fileName),
    );
    const page = await createPage({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
    });
    const problems = [];

    for (const scenario of Object.keys(scenarios)) {
      await openScenario(page, PREVIEW_URL, { scenario, language: 'de' });
      await page.waitForSelector('[role=button]:visible');
      await waitUntilIdle(page);
      for (const problem of await findLayoutProblems(page)) {
        problems.push(`${scenario}: ${problem}`);
      }
    }

    expect(problems).toEqual([]);
  },
  SCENARIO_FILE_TIMEOUT_MS,
);

test.each([
  [
    '"Schwarzwild" is clipped',
    '<div dir="auto" style="width: 20px; overflow: hidden">Schwarzwild</div>',
  ],
  [
    '"Schwarzwild" breaks across lines',
    '<div dir="auto" style="width: 20px; overflow-wrap: anywhere">Schwarzwild</div>',
  ],
  [
    '"Fuchs" overlaps "Dachs"',
    '<div dir="auto" style="height: 0">Fuchs</div><div dir="auto">Dachs</div>',
  ],
  [
    '"Weiter" is 60 × 30 pt',
    '<div role="button" style="width: 60px; height: 30px">Weiter</div>',
  ],
])('the layout check reports %s', async (expectedProblem, html) => {
  const page = await createPage();

  await page.setContent(html);

  expect(await findLayoutProblems(page)).toEqual([expectedProblem]);
});
