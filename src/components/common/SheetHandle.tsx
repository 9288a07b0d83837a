import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';

/** Replaces the library's handle, which screen readers announce as a slider, in English. */
export default function SheetHandle(): JSX.Element {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.textCaption,
  },
});
