import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getScoreBand,
  MIN_FAIR_SCORE,
  MIN_GOOD_SCORE,
} from '../../domain/scoreBand';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { getScoreColorName } from '../../theme/scoreColor';
import AppText from '../common/AppText';
import Card from '../common/Card';

const BANDS = [
  { min: 0, max: MIN_FAIR_SCORE - 1 },
  { min: MIN_FAIR_SCORE, max: MIN_GOOD_SCORE - 1 },
  { min: MIN_GOOD_SCORE, max: 100 },
];

export default function BandScale(): JSX.Element {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.bands}>
        {BANDS.map(({ min, max }) => {
          const color = getScoreColorName(min);
          return (
            <View key={min} accessible style={{ flex: max - min }}>
              <View style={[styles.bar, { backgroundColor: colors[color] }]} />
              <AppText variant="headline" color={color}>
                {t(`common.band.${getScoreBand(min)}`)}
              </AppText>
              <AppText
                variant="caption"
                color="textCaption"
              >{`${min}–${max}`}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="secondary" color="textSubtle">
        {t('about.score.bands')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  bands: { flexDirection: 'row', gap: 4 },
  bar: { height: 8, marginBottom: 8, borderRadius: 4 },
});
