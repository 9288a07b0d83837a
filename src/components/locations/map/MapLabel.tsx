import type { JSX } from 'react';
import { Text } from 'react-native-svg';
import { colors, type ColorName } from '../../../theme/colors';
import { mapColors } from '../../../theme/mapColors';
import { svgFonts } from '../../../theme/typography';
import type { Point, TownLabel } from '../../../types/map';

/** The distance from the centre line of Barlow's capitals to their baseline, in em. */
const BASELINE_OFFSET = 0.35;

interface MapLabelProps {
  text: string;
  origin: Point;
  textAnchor: TownLabel['textAnchor'];
  fontSize: number;
  color: ColorName;
}

/** Text with a halo, which keeps it legible over borders, rings and water. */
export default function MapLabel({
  text,
  origin,
  textAnchor,
  fontSize,
  color,
}: MapLabelProps): JSX.Element {
  const textProps = {
    ...svgFonts.semiBold,
    x: origin.x,
    y: origin.y + fontSize * BASELINE_OFFSET,
    fontSize,
    textAnchor,
  };
  return (
    <>
      <Text
        {...textProps}
        stroke={mapColors.land}
        strokeWidth={3}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
