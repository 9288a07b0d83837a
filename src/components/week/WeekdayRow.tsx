import { memo, type JSX } from 'react';
import { View } from 'react-native';
import AppText from '../common/AppText';
import { gridStyles, MAX_CELL_FONT_SCALE } from './compareLayout';
import type { DateColumn } from './useDateColumns';

interface WeekdayRowProps {
  /** The first column is today. */
  columns: readonly DateColumn[];
}

/** Hidden from screen readers, because each cell names its own weekday. */
export default memo(function WeekdayRow({
  columns,
}: WeekdayRowProps): JSX.Element {
  return (
    <View aria-hidden style={gridStyles.row}>
      {columns.map(({ date, shortWeekday }, index) => (
        <AppText
          key={date}
          variant="badge"
          color={index === 0 ? 'accent' : 'textCaption'}
          align="center"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={gridStyles.column}
        >
          {shortWeekday}
        </AppText>
      ))}
    </View>
  );
});
