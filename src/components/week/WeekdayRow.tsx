import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../domain/format/formatDate';
import AppText from '../common/AppText';
import { MAX_CELL_FONT_SCALE } from './compareLayout';
import DateColumns from './DateColumns';

interface WeekdayRowProps {
  /** The first date is today. */
  dates: readonly string[];
}

/** Hidden from screen readers, because each cell names its own weekday. */
export default memo(function WeekdayRow({
  dates,
}: WeekdayRowProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <DateColumns
        dates={dates}
        renderColumn={date => (
          <AppText
            variant="badge"
            color={date === dates[0] ? 'accent' : 'textCaption'}
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {formatDate(t, date, 'shortWeekday')}
          </AppText>
        )}
      />
    </View>
  );
});
