import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export default function Card({
  isHighlighted,
  style,
  ...viewProps
}: CardProps): JSX.Element {
  return (
    <View
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
});
