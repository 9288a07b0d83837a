import type { JSX } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';

const STAR_COUNT = 36;

const BRIGHTNESS_LEVELS = [
  { strokeWidth: 1, strokeOpacity: 0.35 },
  { strokeWidth: 1.5, strokeOpacity: 0.45 },
  { strokeWidth: 2, strokeOpacity: 0.55 },
];

/** Fractions of the area. Quadratic residues scatter `y` without a visible pattern. */
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  x: (index + 0.5) / STAR_COUNT,
  y: ((index * index * 37 + index * 11) % 97) / 97,
  levelIndex: index % BRIGHTNESS_LEVELS.length,
}));

interface StarsProps {
  top: number;
  width: number;
  height: number;
  /** Limits the stars to the x coordinates for which it returns true. */
  isDarkAt?: (x: number) => boolean;
}

/** The SVG elements of a star field: one path per brightness, in which each star is a round line cap. */
export default function Stars({
  top,
  width,
  height,
  isDarkAt = () => true,
}: StarsProps): JSX.Element[] {
  const visibleStars = STARS.filter(({ x }) => isDarkAt(x * width));
  return BRIGHTNESS_LEVELS.map((strokeProps, levelIndex) => (
    <Path
      key={levelIndex}
      d={visibleStars
        .filter(star => star.levelIndex === levelIndex)
        .map(({ x, y }) => `M${x * width} ${top + y * height}h0.01`)
        .join('')}
      stroke={colors.moon}
      strokeLinecap="round"
      {...strokeProps}
    />
  ));
}
