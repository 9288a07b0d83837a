import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeTown } from '../../../domain/map/describeTown';
import { searchTowns } from '../../../domain/map/searchTowns';
import { spacing } from '../../../theme/layout';
import type { Coordinates } from '../../../types/location';
import type { Town, TownData } from '../../../types/map';
import AppText from '../../common/AppText';
import ListCard from '../../common/ListCard';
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
        style={styles.row}
        onPress={() => onSelect(town)}
      >
        <AppText variant="headline">{town.name}</AppText>
        <AppText variant="caption" color="textCaption">
          {subtitle}
        </AppText>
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

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: 8 },
});
