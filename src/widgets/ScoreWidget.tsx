import type { JSX } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { TODAY_URL } from '../data/deepLinks';
import { colors } from '../theme/colors';
import { widgetColors } from '../theme/widgetColors';
import type { WidgetContent } from '../types/widget';
import WidgetDayColumn from './WidgetDayColumn';
import WidgetGlyph from './WidgetGlyph';
import WidgetText from './WidgetText';

const PADDING = 12;
const HEADER_HEIGHT = 22;

interface ScoreWidgetProps {
  content: WidgetContent;
  /** The size in dp that the launcher gives the widget. */
  width: number;
  height: number;
}

/**
 * The view of both Android widgets. The library calls each view as a plain function, so a view
 * cannot use hooks or return a fragment or null.
 */
export default function ScoreWidget({
  content: { title, caption, days, message, accessibilityLabel },
  width,
  height,
}: ScoreWidgetProps): JSX.Element {
  const columnCount = days.length + (message ? 1 : 0);
  const columnWidth = (width - 2 * PADDING) / columnCount;
  const lineCount = Math.max(0, ...days.map(day => day.lines.length));
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={accessibilityLabel}
      style={styles.root}
    >
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.title}>
          <WidgetText text={title} variant="title" />
        </FlexWidget>
        <WidgetText text={caption} variant="caption" />
      </FlexWidget>
      <FlexWidget style={styles.columns}>
        {days.map(day => (
          <WidgetDayColumn
            key={day.heading}
            day={day}
            lineCount={lineCount}
            width={columnWidth}
            maxHeight={height - 2 * PADDING - HEADER_HEIGHT}
          />
        ))}
        {message && (
          <FlexWidget style={{ ...styles.message, width: columnWidth }}>
            <WidgetGlyph icon={message.icon} size={20} />
            <WidgetText text={message.title} variant="headline" maxLines={2} />
            <WidgetText text={message.body} variant="body" maxLines={3} />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  root: {
    width: 'match_parent',
    height: 'match_parent',
    padding: PADDING,
    borderRadius: 22,
    backgroundGradient: {
      from: widgetColors.sky,
      to: colors.background,
      orientation: 'TOP_BOTTOM',
    },
  },
  header: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    flexGap: 6,
    paddingHorizontal: 2,
  },
  title: { width: 0, flex: 1 },
  columns: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flexGap: 3, paddingHorizontal: 2 },
} satisfies Record<string, FlexWidgetStyle>;
