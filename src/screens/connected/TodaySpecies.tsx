import { useCallback, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ListCard from '../../components/common/ListCard';
import Section from '../../components/common/Section';
import SpeciesRow from '../../components/today/SpeciesRow';
import { ALL_SPECIES } from '../../data/species';
import { getSeasonalPhase } from '../../domain/scoring/seasonalPhase';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { DayForecast } from '../../types/score';
import type { SpeciesId } from '../../types/species';

const ESTIMATED_ROW_HEIGHT = 69;
/** The system bars, the hero, the window cards and the tab bar. */
const ESTIMATED_HEIGHT_OUTSIDE_LIST = 640;

interface TodaySpeciesProps {
  date: string;
  lat: number;
  /** Undefined without weather data. */
  scores: DayForecast['scores'] | undefined;
  isLoading: boolean;
}

function estimateVisibleRowCount(screenHeight: number): number {
  const listHeight = Math.max(0, screenHeight - ESTIMATED_HEIGHT_OUTSIDE_LIST);
  return Math.ceil(listHeight / ESTIMATED_ROW_HEIGHT);
}

/** The first frame has the rows that are on screen. Each later commit adds one. */
export default function TodaySpecies({
  date,
  lat,
  scores,
  isLoading,
}: TodaySpeciesProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const rowCount = useIncrementalCount(
    estimateVisibleRowCount(height),
    ALL_SPECIES.length,
  );
  const openDetail = useCallback(
    (scoreId: SpeciesId) => navigation.navigate('Detail', { scoreId }),
    [navigation],
  );
  return (
    <Section title={t('today.species')}>
      <ListCard>
        {ALL_SPECIES.slice(0, rowCount).map(species => (
          <SpeciesRow
            key={species.id}
            speciesId={species.id}
            phase={getSeasonalPhase(species, date, lat)}
            dayScore={scores?.[species.id]}
            isLoading={isLoading}
            onSelect={openDetail}
          />
        ))}
      </ListCard>
    </Section>
  );
}
