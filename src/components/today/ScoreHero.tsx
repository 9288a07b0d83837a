import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { getDayRank } from '../../domain/scoring/dayRank';
import { MAX_HERO_TITLE_SCALE, SKY_SHADE_COLOR } from '../../theme/today';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import HeroLayout from './HeroLayout';

interface ScoreHeroProps {
  score: number;
  statusText: string;
  /** Replaces the rank with a warning, so that the title never praises a dangerous sit. */
  hasHazard: boolean;
  onPress: () => void;
}

export default function ScoreHero({
  score,
  statusText,
  hasHazard,
  onPress,
}: ScoreHeroProps): JSX.Element {
  const { t } = useTranslation();
  const title = t(
    hasHazard ? 'today.hazardTitle' : `today.rank.${getDayRank(score)}`,
  );
  return (
    <Touchable
      aria-label={`${t('species.name.general')}, ${formatScoreLabel(t, score)}. ${title}. ${statusText} ${t('today.seeWhy')}`}
      onPress={onPress}
    >
      <HeroLayout score={score}>
        {hasHazard && <Icon name="alert" color="error" />}
        <AppText
          variant="subtitle"
          maxFontSizeMultiplier={MAX_HERO_TITLE_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="secondary">{statusText}</AppText>
        <View style={styles.pill}>
          <AppText variant="label">{t('today.seeWhy')}</AppText>
          <Icon name="chevron-right" size={18} color="text" />
        </View>
      </HeroLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: 4,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: 20,
    backgroundColor: SKY_SHADE_COLOR,
  },
});
