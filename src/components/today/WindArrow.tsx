import type { JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';

interface WindArrowProps {
  windDirDeg: number | null;
}

/** Points downwind. It draws nothing without a direction. */
export default function WindArrow({
  windDirDeg,
}: WindArrowProps): JSX.Element | null {
  if (windDirDeg === null) {
    return null;
  }
  return (
    <Svg width={14} height={14} viewBox="-7 -7 14 14">
      <Path
        d="M0 6.5L4.4 -5.2L0 -2.8L-4.4 -5.2Z"
        fill={colors.info}
        transform={`rotate(${windDirDeg})`}
      />
    </Svg>
  );
}
