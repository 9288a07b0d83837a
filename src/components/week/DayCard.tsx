import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/format/formatDate';
import { formatDayName } from '../../domain/week/formatWeek';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import { useScaledWidth } from './useScaledWidth';

export const DAY_RING_SIZE = 52;

const DATE_COLUMN_WIDTH = 54;

export interface DayCardBaseProps {
  date: string;
  today: string;
  onPress: () => void;
}

interface DayCardProps extends DayCardBaseProps {
  /** The screen-reader text of `children` and `footer`. */
  description: string;
  isHighlighted?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The pressable card and the date column that each state of a day shares. */
export default function DayCard({
  date,
  today,
  onPress,
  description,
  isHighlighted,
  footer,
  children,
}: DayCardProps): JSX.Element {
  const { t } = useTranslation();
  const minWidth = useScaledWidth(DATE_COLUMN_WIDTH);
  const dayMonth = formatDate(t, date, 'dayMonth');
  return (
    <Touchable
      aria-label={`${formatDayName(t, date, today, 'weekday')}, ${dayMonth}, ${description}`}
      onPress={onPress}
    >
      <Card isHighlighted={isHighlighted} style={styles.card}>
        <View style={styles.row}>
          <View style={{ minWidth }}>
            <AppText variant="headline">
              {formatDayName(t, date, today, 'shortWeekday')}
            </AppText>
            <AppText variant="caption" color="textCaption">
              {dayMonth}
            </AppText>
          </View>
          {children}
        </View>
        {footer}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 12, paddingVertical: 8 },
  row: {
    minHeight: DAY_RING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
