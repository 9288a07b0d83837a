import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import Icon from './Icon';

interface LockedRingProps {
  size: number;
}

/** Replaces a `ScoreRing` whose score needs premium. The parent supplies the accessibility label. */
export default function LockedRing({ size }: LockedRingProps): JSX.Element {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Icon name="lock-outline" size={size * 0.44} color="textCaption" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.shade,
  },
});
