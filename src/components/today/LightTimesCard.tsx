import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../domain/format/formatTime';
import type { AstroDay } from '../../types/astro';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

const EVENT_NAMES = ['civilDawn', 'sunrise', 'sunset', 'civilDusk'] as const;

interface LightTimesCardProps {
  astro: AstroDay;
  timeZone: string;
}

/** Lists the events that occur on the date, and renders nothing when none does. */
export default function LightTimesCard({
  astro,
  timeZone,
}: LightTimesCardProps): JSX.Element | null {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const events = EVENT_NAMES.flatMap(name => {
    const time = astro[name];
    return time === null ? [] : { name, time };
  });
  if (events.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {events.map(({ name, time }) => (
        <View
          key={name}
          accessible
          style={[styles.event, isCompact && styles.halfWidth]}
        >
          <AppText variant="caption" color="textCaption">
            {t(`today.light.${name}`)}
          </AppText>
          <AppText variant="subtitle">
            {formatClockTime(timeZone, time)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  event: { flexGrow: 1, alignItems: 'center' },
  halfWidth: { width: '50%' },
});
