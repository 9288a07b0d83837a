/** The response time of a fake in its `slow` mode. */
export const SLOW_RESPONSE_MS = 5000;

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
