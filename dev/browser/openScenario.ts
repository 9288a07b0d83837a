import type { Browser, Page, ViewportSize } from 'playwright-core';

const READY_TIMEOUT_MS = 60_000;

export interface PhoneOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce';
}

export function createPhonePage(
  browser: Browser,
  options: PhoneOptions = {},
): Promise<Page> {
  return browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    ...options,
  });
}

/** Loads a scenario of dev/preview/scenarios and waits until its steps have run. */
export async function openScenario(
  page: Page,
  baseUrl: string,
  query: { scenario: string; language?: string; fontScale?: string },
): Promise<void> {
  await page.goto(`${baseUrl}?${new URLSearchParams(query).toString()}`);
  await page.waitForSelector('body[data-ready]', { timeout: READY_TIMEOUT_MS });
}

/** Resolves once React has rendered the deferred content. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise<void>(resolve => requestIdleCallback(() => resolve())),
  );
}
