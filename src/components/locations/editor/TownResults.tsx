import { useDeferredValue, useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { searchTowns } from '../../../domain/map/searchTowns';
import type { Coordinates } from '../../../types/location';
import type { Town, TownData } from '../../../types/map';
import ListCard from '../../common/ListCard';
import Notice from '../../common/Notice';
import TownRow from './TownRow';

interface TownResultsProps {
  mapData: TownData;
  query: string;
  center: Coordinates;
  onSelect: (town: Town) => void;
}

/** Searches in a deferred render, so that a keystroke is drawn first. */
export default function TownResults({
  mapData,
  query,
  center,
  onSelect,
}: TownResultsProps): JSX.Element | null {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query, '');
  const towns = useMemo(
    () => searchTowns(mapData, deferredQuery, center),
    [mapData, deferredQuery, center],
  );

  if (deferredQuery === '') {
    return null;
  }
  if (towns.length === 0) {
    return (
      <Notice icon="map-search-outline" message={t('locations.search.empty')} />
    );
  }
  return (
    <ListCard>
      {towns.map((town, index) => (
        <TownRow
          key={index}
          mapData={mapData}
          town={town}
          onPress={() => onSelect(town)}
        />
      ))}
    </ListCard>
  );
}
