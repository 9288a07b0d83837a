import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTown } from '../../../domain/map/describeTown';
import type { Town, TownData } from '../../../types/map';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Touchable from '../../common/Touchable';

interface TownRowProps {
  mapData: TownData;
  town: Town;
  onPress: () => void;
}

export default function TownRow({
  mapData,
  town,
  onPress,
}: TownRowProps): JSX.Element {
  const { t, i18n } = useTranslation();
  const { area, largerTownName } = useMemo(
    () => describeTown(mapData, town, i18n.language),
    [mapData, town, i18n.language],
  );
  const subtitle =
    largerTownName === null
      ? area
      : t('locations.search.areaNearTown', { area, town: largerTownName });
  return (
    <Touchable aria-label={`${town.name}, ${subtitle}`} onPress={onPress}>
      <ListRow title={town.name} subtitle={subtitle}>
        <Icon name="map-marker-outline" size={22} />
      </ListRow>
    </Touchable>
  );
}
