import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_HERO_TITLE_SCALE } from '../../theme/today';
import AppText from '../common/AppText';
import HeroLayout from './HeroLayout';

export default function MissingScoreHero(): JSX.Element {
  const { t } = useTranslation();
  return (
    <HeroLayout score={null}>
      <AppText
        role="heading"
        variant="subtitle"
        maxFontSizeMultiplier={MAX_HERO_TITLE_SCALE}
        style={styles.title}
      >
        {t('weather.needsDataTitle')}
      </AppText>
      <AppText variant="secondary" style={styles.message}>
        {t('today.missingData.astroNote')}
      </AppText>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 20 },
  // The margin keeps a long text above the bright part of the sky.
  message: { marginBottom: 36 },
});
