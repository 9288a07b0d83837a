import { useRef, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';
import { skyPalettes } from '../../theme/sky';
import IconButton from '../common/IconButton';
import PaywallHero from './PaywallHero';

interface PaywallLayoutProps {
  /** Scrolls to the end when the content grows, which shows a new message on a small phone. */
  shouldScrollToEnd: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Scrolls the hero and `children` below the status bar. The close button stays in place. */
export default function PaywallLayout({
  shouldScrollToEnd,
  onClose,
  children,
}: PaywallLayoutProps): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  function handleContentSizeChange(): void {
    if (shouldScrollToEnd) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={[styles.closeButton, { top: insets.top + 4 }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={handleContentSizeChange}
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <PaywallHero />
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBar: { backgroundColor: skyPalettes.twilight.stops[0].color },
  closeButton: { position: 'absolute', right: spacing.screen, zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { gap: spacing.gap, paddingTop: 8, paddingHorizontal: 20 },
});
