import { useDeferredValue, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_SPECIES } from '../../data/species';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { getSeasonalPhase } from '../../domain/scoring/seasonalPhase';
import type { DayForecast } from '../../types/score';
import type { SpeciesId } from '../../types/species';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import SpeciesRow from './SpeciesRow';
import SpeciesScore from './SpeciesScore';

/** The rows that fit the first view of a large phone. The others mount after the first frame. */
const FIRST_FRAME_SPECIES = ALL_SPECIES.slice(0, 5);

interface SpeciesListProps {
  date: string;
  lat: number;
  /** Undefined without weather data. */
  scores: DayForecast['scores'] | undefined;
  isLoading: boolean;
  onSelect: (speciesId: SpeciesId) => void;
}

export default function SpeciesList({
  date,
  lat,
  scores,
  isLoading,
  onSelect,
}: SpeciesListProps): JSX.Element {
  const { t } = useTranslation();
  const mountedSpecies = useDeferredValue(ALL_SPECIES, FIRST_FRAME_SPECIES);
  return (
    <Section title={t('today.species')}>
      <ListCard>
        {mountedSpecies.map(species => {
          const dayScore = scores?.[species.id];
          return (
            <SpeciesRow
              key={species.id}
              speciesId={species.id}
              phase={getSeasonalPhase(species, date, lat)}
              valueLabel={
                isLoading
                  ? t('today.loading')
                  : formatScoreLabel(t, dayScore?.score ?? null)
              }
              onPress={dayScore ? () => onSelect(species.id) : undefined}
            >
              <SpeciesScore dayScore={dayScore} isLoading={isLoading} />
            </SpeciesRow>
          );
        })}
      </ListCard>
    </Section>
  );
}
