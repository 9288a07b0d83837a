import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const BENEFITS = [
  { key: 'week', icon: 'calendar-week' },
  { key: 'bestSit', icon: 'star-outline' },
  { key: 'locations', icon: 'map-marker-multiple-outline' },
  { key: 'alerts', icon: 'bell-outline' },
  { key: 'widget', icon: 'widgets-outline' },
] as const;

export default function BenefitList(): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} />
          <AppText variant="bodyMedium" style={styles.text}>
            {t(`paywall.benefit.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
