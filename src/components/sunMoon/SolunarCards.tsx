import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange } from '../../domain/format/formatTime';
import { formatPeriodNote } from '../../domain/sunMoon/eventText';
import { spacing } from '../../theme/layout';
import type { AstroDay } from '../../types/astro';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EventTime from './EventTime';
import SolunarMark from './SolunarMark';

interface SolunarCardsProps {
  timeZone: string;
  day: AstroDay;
}

export default function SolunarCards({
  timeZone,
  day,
}: SolunarCardsProps): JSX.Element {
  const { t } = useTranslation();
  const groups = [
    { kind: 'major', periods: day.solunarMajor },
    { kind: 'minor', periods: day.solunarMinor },
  ] as const;
  return (
    <View style={styles.row}>
      {groups.map(({ kind, periods }) => (
        <Card key={kind} accessible style={styles.card}>
          <View style={styles.title}>
            <SolunarMark kind={kind} />
            <AppText variant="secondary" color="textSubtle">
              {t(`sunMoon.solunar.${kind}`)}
            </AppText>
          </View>
          {periods.map(period => (
            <EventTime
              key={period.start}
              time={formatTimeRange(timeZone, period)}
              note={formatPeriodNote(t, timeZone, period, day.range)}
            />
          ))}
          {periods.length === 0 && (
            <EventTime note={t('sunMoon.solunar.none')} />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The cards stack when large text makes them too wide for one row.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  card: { flexGrow: 1, minWidth: '47%', gap: 2 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 2,
  },
});
