import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const FEATURE_ICONS = {
  score: 'gauge',
  windows: 'weather-sunset',
  disclaimer: 'information-outline',
  privacy: 'shield-lock-outline',
} as const;

interface FeatureRowProps {
  feature: keyof typeof FEATURE_ICONS;
}

export default function FeatureRow({ feature }: FeatureRowProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Icon name={FEATURE_ICONS[feature]} />
      <View style={styles.texts}>
        <AppText variant="headline">
          {t(`onboarding.feature.${feature}.title`)}
        </AppText>
        <AppText variant="secondary" color="textSubtle">
          {t(`onboarding.feature.${feature}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
