import type { JSX } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { WidgetDay } from '../types/widget';
import { clampValue, interpolateClamped } from '../utils/math';
import WidgetGlyph from './WidgetGlyph';
import WidgetRing from './WidgetRing';
import WidgetText from './WidgetText';

const HEADING_HEIGHT = 19;
const LINE_HEIGHT = 16;
const GLYPH_SIZE = 13;
const MIN_RING_SIZE = 32;
const MAX_RING_WIDTH_RATIO = 0.78;

interface WidgetDayColumnProps {
  day: WidgetDay;
  /** The line count of the longest column, so that all rings have the same size. */
  lineCount: number;
  width: number;
  maxHeight: number;
}

export default function WidgetDayColumn({
  day: { heading, score, lines },
  lineCount,
  width,
  maxHeight,
}: WidgetDayColumnProps): JSX.Element {
  const textHeight = (heading ? HEADING_HEIGHT : 0) + lineCount * LINE_HEIGHT;
  const ringSize = clampValue(
    maxHeight - textHeight,
    MIN_RING_SIZE,
    width * MAX_RING_WIDTH_RATIO,
  );
  // The longest note needs a column of 120 dp at full size.
  const scale = interpolateClamped(width, [90, 120], [0.75, 1]);
  return (
    <FlexWidget
      style={{ width, height: ringSize + textHeight, alignItems: 'center' }}
    >
      {heading !== null && (
        <FlexWidget style={{ height: HEADING_HEIGHT }}>
          <WidgetText text={heading} variant="body" />
        </FlexWidget>
      )}
      <WidgetRing score={score} size={ringSize} />
      {lines.map(({ icon, text }, index) => (
        <FlexWidget key={text} style={LINE_STYLE}>
          {icon && <WidgetGlyph icon={icon} size={GLYPH_SIZE * scale} />}
          <WidgetText
            text={text}
            variant={index === 0 ? 'body' : 'note'}
            scale={scale}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

const LINE_STYLE: FlexWidgetStyle = {
  height: LINE_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: 3,
};
