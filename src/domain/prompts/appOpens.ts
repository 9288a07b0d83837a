import type { Settings } from '../../types/settings';
import { formatIsoDateTime } from '../../utils/calendar';

type Usage = Pick<Settings, 'appOpens' | 'installedAt'>;

interface AppOpen {
  now: number;
  isOnboarding: boolean;
}

/** Returns `usage` after one more app open. All of onboarding counts as the first open. */
export function countAppOpen(
  usage: Usage,
  { now, isOnboarding }: AppOpen,
): Usage {
  const isCounted = !isOnboarding || usage.appOpens === 0;
  return {
    appOpens: isCounted ? usage.appOpens + 1 : usage.appOpens,
    installedAt: usage.installedAt ?? formatIsoDateTime(now),
  };
}
