import type { JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';
import { colors } from '../theme/colors';
import { fonts } from '../theme/typography';
import { buildRingSvg } from './buildRingSvg';

const FONT_SIZE_RATIO = 0.38;

interface WidgetRingProps {
  score: number | null;
  size: number;
}

export default function WidgetRing({
  score,
  size,
}: WidgetRingProps): JSX.Element {
  const square = { width: size, height: size };
  return (
    <OverlapWidget style={square}>
      <SvgWidget svg={buildRingSvg(score)} style={square} />
      <FlexWidget
        style={{ ...square, alignItems: 'center', justifyContent: 'center' }}
      >
        <TextWidget
          text={score === null ? '–' : String(score)}
          allowFontScaling={false}
          style={{
            fontFamily: fonts.condensed,
            fontSize: size * FONT_SIZE_RATIO,
            color: colors.text,
          }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
