import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { findContrastProblems } from '../dev/browser/findContrastProblems';
import { findLayoutProblems } from '../dev/browser/findLayoutProblems';
import { launchChromium } from '../dev/browser/launchChromium';
import {
  createPhonePage,
  openScenario,
  waitUntilIdle,
} from '../dev/browser/openScenario';
import { startPreviewServer } from '../dev/browser/startPreviewServer';

const ANIMATION_DURATION_MS = 800;

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    language: { type: 'string', default: 'en' },
    'font-scale': { type: 'string', default: '1' },
    'full-height': { type: 'boolean', default: false },
    'output-directory': { type: 'string', default: 'build/screenshots' },
  },
});

function measureScrollOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    )
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function listScenarioNames(
  page: Page,
  baseUrl: string,
): Promise<string[]> {
  await page.goto(baseUrl);
  await page.waitForSelector('body[data-ready]');
  const names = await page.evaluate(() => window.listScenarioNames());
  const namePattern = new RegExp(namePatterns.join('|'));
  return names.filter(name => namePattern.test(name));
}

function reportProblem(page: Page, message: string): void {
  console.error(`${page.url()}: ${message}`);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const page = await createPhonePage(browser, { deviceScaleFactor: 1.5 });
  page.on('pageerror', error => reportProblem(page, error.message));
  page.on('console', message => reportProblem(page, message.text()));

  for (const name of await listScenarioNames(page, server.baseUrl)) {
    await page.setViewportSize({ width, height });
    await openScenario(page, server.baseUrl, {
      scenario: name,
      language: options.language,
      fontScale: options['font-scale'],
    });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await waitUntilIdle(page);
    if (options['full-height']) {
      const overflow = await page.evaluate(measureScrollOverflow);
      await page.setViewportSize({ width, height: height + overflow });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }
    const problems = [
      ...(await findLayoutProblems(page)),
      ...(await findContrastProblems(page)),
    ];
    problems.forEach(problem => reportProblem(page, problem));
    const path = `${options['output-directory']}/${name}.png`;
    await page.screenshot({ path });
    console.log(path);
  }
  await browser.close();
  await server.close();
}

void captureScreenshots();
