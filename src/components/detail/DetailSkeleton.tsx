import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/layout';
import { useUiServices } from '../common/UiServicesContext';

export default function DetailSkeleton(): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  return (
    <View accessible role="progressbar" aria-label={t('detail.loading')}>
      <Skeleton>
        <View style={styles.content}>
          <View style={styles.summary}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={styles.line} />
              <View style={styles.line} />
            </View>
            <View style={styles.circle} />
          </View>
          <View style={styles.card} />
          <View style={styles.sectionTitle} />
          <View style={styles.card} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  summary: { height: 96, flexDirection: 'row', alignItems: 'center', gap: 20 },
  circle: { width: 76, height: 76, borderRadius: 38 },
  lines: { flex: 1, gap: 8 },
  line: { width: 96, height: 16, borderRadius: radii.badge },
  card: { height: 318, borderRadius: radii.card },
  sectionTitle: {
    width: 220,
    height: 14,
    marginTop: 10,
    borderRadius: radii.badge,
  },
});
