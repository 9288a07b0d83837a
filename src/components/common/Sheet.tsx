import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type JSX,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import { DismissingBackdrop, InertBackdrop } from './SheetBackdrop';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';
import { useSheetStackEntry } from './SheetStackContext';
import { useUiServices } from './UiServicesContext';

const VARIANT_PROPS = {
  menu: { backdropComponent: DismissingBackdrop, handleComponent: SheetHandle },
  form: {
    backdropComponent: InertBackdrop,
    snapPoints: ['100%'],
    enableDynamicSizing: false,
    enablePanDownToClose: false,
    enableContentPanningGesture: false,
    keyboardBehavior: 'extend',
    // With a handle or an over-drag margin, the library resizes the content in each frame of opening.
    handleComponent: null,
    overDragResistanceFactor: 0,
  },
} satisfies Record<string, Partial<BottomSheetModalProps>>;

interface SheetProps {
  title: string;
  /**
   * `menu` fits and scrolls its content, and closes on a drag or a backdrop press.
   * `form` has the full height, leaves scrolling to its content, and closes only when it is unmounted.
   */
  variant?: 'menu' | 'form';
  /** Called for the close button, Android's back button, VoiceOver's escape and a dismissal by gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export default function Sheet({
  title,
  variant = 'menu',
  onClose,
  children,
}: SheetProps): JSX.Element {
  const { t } = useTranslation();
  const { backButton } = useUiServices();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const { isCovered } = useSheetStackEntry();
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  useEffect(
    () => backButton.subscribeToPress(() => requestClose()),
    [backButton],
  );

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (sheetRef.current) {
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + spacing.gap}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      onDismiss={handleDismiss}
      {...VARIANT_PROPS[variant]}
    >
      {variant === 'menu' ? (
        <BottomSheetScrollView
          aria-hidden={isCovered}
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={onClose}
        >
          {header}
          <View
            style={[
              styles.menuContent,
              { paddingBottom: insets.bottom + spacing.screen },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        <View
          aria-hidden={isCovered}
          style={styles.form}
          onAccessibilityEscape={onClose}
        >
          <SheetHandle />
          {header}
          {children}
        </View>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.screen,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  form: { flex: 1 },
  menuContent: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
