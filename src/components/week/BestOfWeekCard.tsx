import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { formatTimeRange } from '../../domain/format/formatTime';
import {
  formatHazards,
  formatLegalNightNote,
  formatWindowReasons,
} from '../../domain/format/formatWindow';
import type { BestOfWeek } from '../../domain/week/bestOfWeek';
import { formatBestOfWeekTitle } from '../../domain/week/formatWeek';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import IconText from '../common/IconText';
import PremiumCard from '../common/PremiumCard';
import ScoreRing from '../common/ScoreRing';
import Touchable from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import WindowNotes from '../common/WindowNotes';

interface BestOfWeekCardProps {
  bestOfWeek: BestOfWeek;
  timeZone: string;
  today: string;
  /** Whether a date of the week needs weather data. */
  isWeekIncomplete: boolean;
  onPress: () => void;
}

export default function BestOfWeekCard({
  bestOfWeek,
  timeZone,
  today,
  isWeekIncomplete,
  onPress,
}: BestOfWeekCardProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { dayScore, window } = bestOfWeek;
  const title = formatBestOfWeekTitle(t, bestOfWeek, today);
  const timeRange = formatTimeRange(timeZone, window);
  const reasons = formatWindowReasons(t, window);
  const notes = [
    formatHazards(t, window),
    formatLegalNightNote(t, timeZone, window),
    isWeekIncomplete ? t('week.best.incomplete') : null,
  ].filter(note => note !== null);
  const label = [
    t('week.best.label'),
    title,
    timeRange,
    formatScoreLabel(t, dayScore.score),
    reasons,
    ...notes,
  ].join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <PremiumCard style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="overline" color="accent">
              {t('week.best.label')}
            </AppText>
            <AppText
              variant={isCompact ? 'subtitle' : 'title'}
              android_hyphenationFrequency="normal"
            >
              {title}
            </AppText>
            <AppText variant="headline">{timeRange}</AppText>
            <AppText variant="secondary" color="textSubtle">
              {reasons}
            </AppText>
          </View>
          <ScoreRing score={dayScore.score} size={isCompact ? 64 : 88} />
        </View>
        <WindowNotes window={window} timeZone={timeZone} />
        {isWeekIncomplete && (
          <IconText
            icon="cloud-off-outline"
            text={t('week.best.incomplete')}
            color="textSubtle"
          />
        )}
      </PremiumCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1, gap: 2 },
});
