import { useId, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
  Text,
} from 'react-native-svg';
import type { SitWeather } from '../../domain/today/sitWeather';
import { colors } from '../../theme/colors';
import { svgFonts } from '../../theme/typography';
import { RADIANS_PER_DEGREE } from '../../utils/math';

const SIZE = 112;
const SCENT_RADIUS = 40;
const POSSIBLE_SCENT_OPACITY = 0.45;

// The origin is the hunter. Both paths show a north wind and are rotated by the wind direction.
const WIND_ARROW_PATH = 'M0 -37V-10M-6 -17L0 -10L6 -17';
const SCENT_CONE_PATH = 'M0 0L16.9 36.3A40 40 0 0 1 -16.9 36.3Z';

function buildTickPath(bearingDeg: number): string {
  const x = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const y = -Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return `M${48 * x} ${48 * y}L${52 * x} ${52 * y}`;
}

/** One tick per 10°, except at the labels. */
const TICKS_PATH = Array.from({ length: 36 }, (_, index) => index * 10)
  .filter(bearingDeg => bearingDeg % 90 !== 0)
  .map(buildTickPath)
  .join('');

/** `y` is the text's baseline. */
const CARDINAL_LABELS = [
  { point: 'n', x: 0, y: -43 },
  { point: 'e', x: 47, y: 4 },
  { point: 's', x: 0, y: 51 },
  { point: 'w', x: -47, y: 4 },
] as const;

interface WindCompassProps {
  weather: SitWeather;
}

/** Draws the scent as a cone downwind, as one more cone at each end of a turn, or as a disc when it swirls. */
export default function WindCompass({
  weather: { windDirDeg, turn, isSwirling },
}: WindCompassProps): JSX.Element {
  const { t } = useTranslation();
  const gradientId = useId();
  const scentFill = `url(#${gradientId})`;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-56 -56 112 112">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            fx={0}
            fy={0}
            r={SCENT_RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.95} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0.14} />
          </RadialGradient>
        </Defs>
        <Circle r={SIZE / 2} fill={colors.background} />
        <Path d={TICKS_PATH} stroke={colors.textCaption} strokeOpacity={0.5} />
        {CARDINAL_LABELS.map(({ point, x, y }) => (
          <Text
            key={point}
            transform={`translate(${x} ${y})`}
            textAnchor="middle"
            {...svgFonts.medium}
            fontSize={12}
            fill={colors.textSubtle}
          >
            {t(`format.compassPoint.${point}`)}
          </Text>
        ))}
        {isSwirling && (
          <Circle
            r={SCENT_RADIUS}
            fill={scentFill}
            opacity={POSSIBLE_SCENT_OPACITY}
          />
        )}
        {turn && !isSwirling && (
          <G fill={scentFill} opacity={POSSIBLE_SCENT_OPACITY}>
            <Path d={SCENT_CONE_PATH} transform={`rotate(${turn.fromDeg})`} />
            <Path d={SCENT_CONE_PATH} transform={`rotate(${turn.toDeg})`} />
          </G>
        )}
        {windDirDeg !== null && (
          <G transform={`rotate(${windDirDeg})`}>
            <Path d={SCENT_CONE_PATH} fill={scentFill} />
            <Path
              d={WIND_ARROW_PATH}
              fill="none"
              stroke={colors.info}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        )}
        <Circle r={4} fill={colors.text} />
      </Svg>
    </View>
  );
}
