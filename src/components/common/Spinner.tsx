import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';

interface SpinnerProps {
  label: string;
}

/** Fills its parent while bundled data is evaluated. */
export default function Spinner({ label }: SpinnerProps): JSX.Element {
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.accent}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
