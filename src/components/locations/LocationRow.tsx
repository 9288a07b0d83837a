import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { spacing } from '../../theme/layout';
import { MAX_FONT_SCALE } from '../../theme/typography';
import type { Location } from '../../types/location';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import LockedRing from '../common/LockedRing';
import ScoreRing from '../common/ScoreRing';
import Touchable from '../common/Touchable';

const RING_SIZE = 52;

export interface LocationRowProps {
  location: Location;
  caption: string;
  /** Today's general score, or null without weather data. */
  score: number | null;
  isLocked: boolean;
  isSelected?: boolean;
  onPress: () => void;
  /** A trailing control. */
  children?: ReactNode;
}

export default function LocationRow({
  location,
  caption,
  score,
  isLocked,
  isSelected,
  onPress,
  children,
}: LocationRowProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  // Keeps a word as long as "Jagdgenossenschaft" on one line.
  const maxNameScale = interpolateClamped(
    width,
    [320, 400],
    [1, MAX_FONT_SCALE],
  );
  const labelParts = [
    location.name,
    location.isDefault && t('locations.list.default'),
    caption,
    isLocked ? t('locations.list.locked') : formatScoreLabel(t, score),
  ];
  return (
    <Card isHighlighted={isSelected} style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        style={styles.summary}
        onPress={onPress}
      >
        {isLocked ? (
          <LockedRing size={RING_SIZE} />
        ) : (
          <ScoreRing score={score} size={RING_SIZE} />
        )}
        <View style={styles.texts}>
          <View style={styles.title}>
            <AppText
              variant="headline"
              maxFontSizeMultiplier={maxNameScale}
              style={styles.name}
            >
              {location.name}
            </AppText>
            {location.isDefault && (
              <Badge label={t('locations.list.default')} isHighlighted />
            )}
            {isLocked && <Badge label={t('locations.list.locked')} />}
          </View>
          <AppText variant="caption" color="textCaption">
            {caption}
          </AppText>
        </View>
        {isSelected && <Icon name="check" />}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: 4,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.card,
    paddingRight: 8,
  },
  // A long word of the name may extend into the padding.
  texts: { flex: 1, gap: 2, marginRight: -8 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
