import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadMapData } from '../domain/map/loadMapData';
import type { MapData } from '../types/map';

/** Returns null until the bundled map data has been evaluated. */
export function useMapData(): MapData | null {
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState<MapData | null>(null);
  useEffect(() => {
    loadMapData().then(setData, showBoundary);
  }, [showBoundary]);
  return data;
}
