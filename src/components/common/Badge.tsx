import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  isHighlighted?: boolean;
}

export default function Badge({
  label,
  isHighlighted,
}: BadgeProps): JSX.Element {
  return (
    <View style={[styles.badge, isHighlighted && styles.highlighted]}>
      <AppText variant="badge" color={isHighlighted ? 'sun' : 'textSubtle'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { backgroundColor: colors.highlight },
});
