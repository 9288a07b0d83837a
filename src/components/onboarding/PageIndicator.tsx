import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';

const PAGE_NUMBERS = [1, 2];

interface PageIndicatorProps {
  pageNumber: number;
}

export default function PageIndicator({
  pageNumber,
}: PageIndicatorProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.page', {
        pageNumber,
        pageCount: PAGE_NUMBERS.length,
      })}
      style={styles.row}
    >
      {PAGE_NUMBERS.map(dotNumber => (
        <View
          key={dotNumber}
          style={[styles.dot, dotNumber === pageNumber && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    marginBottom: 10,
  },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.accent },
});
