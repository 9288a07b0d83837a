import { startTransition, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadMapData } from '../domain/map/loadMapData';
import type { MapData } from '../types/map';

/** Lets a component that mounts after the first load skip its loading state. */
let cachedMapData: MapData | null = null;

/** Returns null until the bundled map data has been evaluated. */
export function useMapData(): MapData | null {
  const { showBoundary } = useErrorBoundary();
  const [mapData, setMapData] = useState(cachedMapData);
  useEffect(() => {
    loadMapData().then(loadedMapData => {
      cachedMapData = loadedMapData;
      startTransition(() => setMapData(loadedMapData));
    }, showBoundary);
  }, [showBoundary]);
  return mapData;
}
