import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import type { SolunarKind } from '../../types/astro';

interface SolunarMarkProps {
  kind: SolunarKind;
  style?: StyleProp<ViewStyle>;
}

export default function SolunarMark({
  kind,
  style,
}: SolunarMarkProps): JSX.Element {
  return <View style={[styles.mark, styles[kind], style]} />;
}

const styles = StyleSheet.create({
  mark: { width: 20, borderRadius: 3, backgroundColor: colors.accent },
  major: { height: 12 },
  minor: { height: 6 },
});
