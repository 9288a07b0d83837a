import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTown } from '../../../domain/map/describeTown';
import type { Town, TownData } from '../../../types/map';
import Icon from '../../common/Icon';
import ListCard from '../../common/ListCard';
import ListRow from '../../common/ListRow';
import Notice from '../../common/Notice';
import Touchable from '../../common/Touchable';

interface TownResultsProps {
  mapData: TownData;
  towns: Town[];
  onSelect: (town: Town) => void;
}

export default function TownResults({
  mapData,
  towns,
  onSelect,
}: TownResultsProps): JSX.Element {
  const { t, i18n } = useTranslation();

  function formatSubtitle(town: Town): string {
    const { area, largerTownName } = describeTown(mapData, town, i18n.language);
    return largerTownName === null
      ? area
      : t('locations.search.areaNearTown', { area, town: largerTownName });
  }

  if (towns.length === 0) {
    return (
      <Notice icon="map-search-outline" message={t('locations.search.empty')} />
    );
  }
  return (
    <ListCard>
      {towns.map((town, index) => {
        const subtitle = formatSubtitle(town);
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
      })}
    </ListCard>
  );
}
