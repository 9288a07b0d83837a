import type { Translate } from '../../types/translate';

/** Returns a function that calls `t` once for each distinct key and options. */
export function memoizeTranslate(t: Translate): Translate {
  const textsByArguments = new Map<string, unknown>();

  function getCachedText(...args: Parameters<Translate>): unknown {
    const cacheKey = JSON.stringify(args);
    const text = textsByArguments.get(cacheKey) ?? t(...args);
    textsByArguments.set(cacheKey, text);
    return text;
  }

  return getCachedText as Translate;
}
