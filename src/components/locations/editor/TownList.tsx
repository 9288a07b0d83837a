import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTown } from '../../../domain/map/describeTown';
import { searchTowns } from '../../../domain/map/searchTowns';
import type { Coordinates } from '../../../types/location';
import type { Town, TownData } from '../../../types/map';
import Icon from '../../common/Icon';
import ListCard from '../../common/ListCard';
import ListRow from '../../common/ListRow';
import Notice from '../../common/Notice';
import Touchable from '../../common/Touchable';

export interface TownListProps {
  mapData: TownData;
  query: string;
  center: Coordinates;
  onSelect: (town: Town) => void;
}

function TownList({
  mapData,
  query,
  center,
  onSelect,
}: TownListProps): JSX.Element {
  const { t, i18n } = useTranslation();
  const towns = searchTowns(mapData, query, center);

  function renderRow(town: Town, index: number): JSX.Element {
    const { area, largerTownName } = describeTown(mapData, town, i18n.language);
    const subtitle =
      largerTownName === null
        ? area
        : t('locations.search.areaNearTown', { area, town: largerTownName });
    return (
      <Touchable
        key={index}
        aria-label={`${town.name}, ${subtitle}`}
        onPress={() => onSelect(town)}
      >
        <ListRow title={town.name} subtitle={subtitle}>
          <Icon name="map-marker-outline" size={22} />
        </ListRow>
      </Touchable>
    );
  }

  return towns.length === 0 ? (
    <Notice icon="map-search-outline" message={t('locations.search.empty')} />
  ) : (
    <ListCard>{towns.map(renderRow)}</ListCard>
  );
}

export default memo(TownList);
