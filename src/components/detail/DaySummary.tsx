import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSpecies } from '../../data/species';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { getSeasonalPhase } from '../../domain/scoring/seasonalPhase';
import { spacing } from '../../theme/layout';
import type { Location } from '../../types/location';
import type { DayForecast } from '../../types/score';
import type { ScoreId } from '../../types/species';
import { interpolateClamped } from '../../utils/math';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import IconText from '../common/IconText';
import PhaseBadge from '../common/PhaseBadge';
import ScoreRing from '../common/ScoreRing';
import SpeciesPortrait from '../common/SpeciesPortrait';
import WindowTime from './WindowTime';

const RING_SIZE = 74;
const POLAR_ICONS = {
  staysAbove: 'weather-sunny',
  staysBelow: 'weather-night',
} as const;

interface DaySummaryProps {
  dayForecast: DayForecast;
  scoreId: ScoreId;
  location: Location;
}

export default function DaySummary({
  dayForecast: { date, astro, scores },
  scoreId,
  location: { lat, timeZone },
}: DaySummaryProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const portraitSize = interpolateClamped(width, [320, 390], [60, 96]);
  const { score, morningWindow, eveningWindow } = scores[scoreId];
  const polarReason = astro.missingSunEventReasons.horizon;
  return (
    <View style={styles.summary}>
      {scoreId === 'general' ? (
        <AppIcon size={Math.min(portraitSize, 80)} />
      ) : (
        <SpeciesPortrait speciesId={scoreId} size={portraitSize} />
      )}
      <View style={styles.details}>
        <View style={styles.badge}>
          {scoreId === 'general' ? (
            <Badge label={t('detail.allSpecies')} />
          ) : (
            <PhaseBadge
              phase={getSeasonalPhase(getSpecies(scoreId), date, lat)}
            />
          )}
        </View>
        {polarReason ? (
          <IconText
            icon={POLAR_ICONS[polarReason]}
            text={t(`detail.polarTitle.${polarReason}`)}
            variant="label"
            color="text"
            iconColor="sun"
          />
        ) : (
          <>
            <WindowTime
              kind="morning"
              window={morningWindow}
              timeZone={timeZone}
            />
            <WindowTime
              kind="evening"
              window={eveningWindow}
              timeZone={timeZone}
            />
          </>
        )}
      </View>
      <View
        accessible
        aria-label={`${t('detail.dayScore')}, ${formatScoreLabel(t, score)}`}
        style={styles.dayScore}
      >
        <ScoreRing score={score} size={RING_SIZE} />
        <AppText
          variant="caption"
          color="textCaption"
          style={styles.dayScoreLabel}
        >
          {t('detail.dayScore')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingRight: 4,
  },
  details: { flex: 1, gap: 2 },
  badge: { alignItems: 'flex-start', marginBottom: 6 },
  dayScore: { alignItems: 'center' },
  dayScoreLabel: { marginTop: -4 },
});
