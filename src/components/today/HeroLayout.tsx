import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getScoreBand } from '../../domain/scoreBand';
import { spacing } from '../../theme/layout';
import { getScoreColorName } from '../../theme/scoreColor';
import { SKY_SHADE_COLOR } from '../../theme/today';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import ScoreRing from '../common/ScoreRing';

interface HeroLayoutProps {
  score: number | null;
  /** The text in the ring when `score` is null. */
  emptyText?: string;
  children: ReactNode;
}

/** The large score ring with its band, and `children` beside it, above the horizon. */
export default function HeroLayout({
  score,
  emptyText,
  children,
}: HeroLayoutProps): JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const ringSize = Math.round(
    interpolateClamped(width, [320, 430], [116, 164]),
  );
  const horizonHeight = Math.round(
    interpolateClamped(width, [390, 430], [98, 112]),
  );
  return (
    <View style={[styles.hero, { marginBottom: horizonHeight }]}>
      <View style={styles.disc}>
        <ScoreRing
          score={score}
          size={ringSize}
          fontSize={ringSize * (score === 100 ? 0.4 : 0.48)}
          emptyText={emptyText}
          isAnimated
        />
        {score !== null && (
          <AppText
            variant="headline"
            color={getScoreColorName(score)}
            allowFontScaling={false}
            style={[
              styles.band,
              { bottom: ringSize * 0.125, fontSize: ringSize * 0.115 },
            ]}
          >
            {t(`common.band.${getScoreBand(score)}`)}
          </AppText>
        )}
      </View>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginTop: 2,
    paddingHorizontal: spacing.screen,
  },
  disc: {
    alignItems: 'center',
    padding: 9,
    borderRadius: 100,
    backgroundColor: SKY_SHADE_COLOR,
  },
  // `bottom` is in points: on a phone, a percentage would refer to the height of the whole row.
  band: { position: 'absolute' },
  texts: { flex: 1, gap: 4 },
});
