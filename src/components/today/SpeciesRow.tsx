import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import type { DayScore } from '../../types/score';
import type { SeasonalPhase, SpeciesId } from '../../types/species';
import AppText from '../common/AppText';
import PhaseBadge from '../common/PhaseBadge';
import SpeciesPortrait from '../common/SpeciesPortrait';
import Touchable from '../common/Touchable';
import MissingSpeciesScore from './MissingSpeciesScore';
import SpeciesScore from './SpeciesScore';

interface SpeciesRowProps {
  speciesId: SpeciesId;
  phase: SeasonalPhase;
  /** Without it the row is not a control. */
  dayScore: DayScore | undefined;
  isLoading: boolean;
  onSelect: (speciesId: SpeciesId) => void;
}

export default memo(function SpeciesRow({
  speciesId,
  phase,
  dayScore,
  isLoading,
  onSelect,
}: SpeciesRowProps): JSX.Element {
  const { t } = useTranslation();
  const name = t(`species.name.${speciesId}`);
  const scoreLabel = isLoading
    ? t('today.loading')
    : formatScoreLabel(t, dayScore?.score ?? null);
  const label = `${name}, ${scoreLabel}, ${t(`species.phase.${phase.name}`)}`;
  const portraitAndName = (
    <>
      <SpeciesPortrait speciesId={speciesId} size={48} />
      <View style={styles.texts}>
        <AppText variant="headline">{name}</AppText>
        <PhaseBadge phase={phase} />
      </View>
    </>
  );
  return dayScore ? (
    <Touchable
      aria-label={label}
      onPress={() => onSelect(speciesId)}
      style={styles.row}
    >
      {portraitAndName}
      <SpeciesScore dayScore={dayScore} />
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {portraitAndName}
      <MissingSpeciesScore isLoading={isLoading} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2, marginHorizontal: 10 },
});
