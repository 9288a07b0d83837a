import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Landscape from '../common/Landscape';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

/** Grows into the height that the rest of Paywall leaves free. */
export default function PaywallHero(): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.hero}>
      <Landscape skyState="twilight" />
      <View style={styles.texts}>
        <AppText variant="overline" color="accent">
          {t('common.premiumName')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          style={!isCompact && styles.largeTitle}
        >
          {t('paywall.title')}
        </AppText>
        <AppText variant="secondary">{t('paywall.subtitle')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  texts: {
    paddingTop: 8,
    paddingLeft: 24,
    paddingRight: spacing.screen + sizes.touchTarget,
    paddingBottom: 112,
  },
  largeTitle: { fontSize: 32, lineHeight: 38 },
});
