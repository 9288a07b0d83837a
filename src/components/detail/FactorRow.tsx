import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSignedNumber } from '../../domain/format/formatNumber';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { FactorKey } from '../../types/score';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';
import PointsBar from './PointsBar';

/** The largest font scale at which the longest name fits on a 320 pt screen. */
const MAX_NAME_FONT_SCALE = 1.3;

const ICONS: Record<FactorKey, IconName> = {
  twilight: 'weather-sunset',
  wind: 'weather-windy',
  precipitation: 'weather-rainy',
  pressure: 'gauge',
  temperature: 'thermometer',
  moon: 'moon-waning-crescent',
  solunar: 'orbit',
  season: 'leaf',
  limit: 'arrow-collapse-vertical',
  legalNight: 'scale-balance',
};

interface FactorRowProps {
  factorKey: FactorKey;
  value: string;
  points: number;
  maxBarWidth: number;
}

function getPointsColorName(points: number): ColorName {
  if (points === 0) {
    return 'textCaption';
  }
  return points > 0 ? 'scoreGood' : 'scorePoor';
}

export default memo(function FactorRow({
  factorKey,
  value,
  points,
  maxBarWidth,
}: FactorRowProps): JSX.Element {
  const { t } = useTranslation();
  const name = t(`detail.factorName.${factorKey}`);
  const signedPoints = formatSignedNumber(t, points);
  const color = getPointsColorName(points);
  return (
    <View
      accessible
      aria-label={t('detail.factors.rowLabel', {
        name,
        value,
        points: signedPoints,
      })}
      style={styles.row}
    >
      <Icon name={ICONS[factorKey]} size={22} />
      <View style={styles.texts}>
        <AppText
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {value}
        </AppText>
      </View>
      <PointsBar points={points} color={color} maxWidth={maxBarWidth} />
      <AppText
        variant="subtitle"
        color={color}
        align="right"
        style={styles.points}
      >
        {signedPoints}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
  },
  texts: { flex: 1, marginLeft: spacing.gap, marginRight: 6 },
  points: { minWidth: 48 },
});
