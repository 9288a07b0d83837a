import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../common/IconButton';

interface HourStepperProps {
  hourCount: number;
  selectedIndex: number;
  onSelect: (hourIndex: number) => void;
  /** The values of the selected hour, between the two buttons. */
  children: ReactNode;
}

export default function HourStepper({
  hourCount,
  selectedIndex,
  onSelect,
  children,
}: HourStepperProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('detail.chart.previousHour')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t('detail.chart.nextHour')}
        isDisabled={selectedIndex === hourCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingBottom: 8,
  },
});
