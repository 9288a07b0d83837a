import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/layout';
import { useUiServices } from '../common/UiServicesContext';
import DayCard, { DAY_RING_SIZE, type DayCardBaseProps } from './DayCard';

export default function LoadingDayCard(props: DayCardBaseProps): JSX.Element {
  const { t } = useTranslation();
  const { Skeleton } = useUiServices();
  return (
    <DayCard {...props} description={t('week.loading')}>
      <View style={styles.container}>
        <Skeleton>
          <View style={styles.row}>
            <View style={styles.text} />
            <View style={styles.ring} />
          </View>
        </Skeleton>
      </View>
    </DayCard>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginLeft: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 * spacing.gap },
  text: { flex: 1, height: 18, borderRadius: radii.badge },
  ring: {
    width: DAY_RING_SIZE,
    height: DAY_RING_SIZE,
    borderRadius: DAY_RING_SIZE / 2,
  },
});
