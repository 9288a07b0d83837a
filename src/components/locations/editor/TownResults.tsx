import { useDeferredValue, type JSX } from 'react';
import TownList, { type TownListProps } from './TownList';

/** Searches in a deferred render, so that a keystroke is drawn first. */
export default function TownResults({
  query,
  ...listProps
}: TownListProps): JSX.Element | null {
  const deferredQuery = useDeferredValue(query, '');
  return deferredQuery === '' ? null : (
    <TownList {...listProps} query={deferredQuery} />
  );
}
