import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetStackContext } from './SheetStackContext';

interface SheetProviderProps {
  children: ReactNode;
}

/** Hosts the sheets, and hides `children` from screen readers while a sheet is open. */
export default function SheetProvider({
  children,
}: SheetProviderProps): JSX.Element {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={sheetIds.length > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
