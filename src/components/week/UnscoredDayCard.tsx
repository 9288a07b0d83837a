import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import LockedRing from '../common/LockedRing';
import ScoreRing from '../common/ScoreRing';
import DayCard, { DAY_RING_SIZE, type DayCardBaseProps } from './DayCard';

interface UnscoredDayCardProps extends DayCardBaseProps {
  reason: 'locked' | 'needsData';
}

export default function UnscoredDayCard({
  reason,
  ...baseProps
}: UnscoredDayCardProps): JSX.Element {
  const { t } = useTranslation();
  const isLocked = reason === 'locked';
  return (
    <DayCard
      {...baseProps}
      description={t(isLocked ? 'week.locked.dayLabel' : 'weather.needsData')}
    >
      <AppText variant="caption" color="textCaption" style={styles.text}>
        {t(isLocked ? 'week.locked.day' : 'weather.needsData')}
      </AppText>
      {isLocked ? (
        <LockedRing size={DAY_RING_SIZE} />
      ) : (
        <ScoreRing score={null} size={DAY_RING_SIZE} />
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginLeft: 6 },
});
