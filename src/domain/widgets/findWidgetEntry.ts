import type { WidgetEntry, WidgetSnapshot } from '../../types/widget';

/** Returns the last entry that has started at `now`, or the first entry when none has. */
export function findWidgetEntry(
  { entries }: WidgetSnapshot,
  now: number,
): WidgetEntry {
  return entries.reduce((current, next) =>
    next.start <= now ? next : current,
  );
}
