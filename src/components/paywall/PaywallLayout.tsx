import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';
import { skyPalettes } from '../../theme/sky';
import IconButton from '../common/IconButton';
import PaywallHero from './PaywallHero';

const HORIZONTAL_PADDING = 20;

interface PaywallLayoutProps {
  /** Stays visible below the scrolled content. */
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export default function PaywallLayout({
  footer,
  onClose,
  children,
}: PaywallLayoutProps): JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={[styles.closeButton, { top: insets.top + 4 }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallHero />
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBar: { backgroundColor: skyPalettes.twilight.stops[0].color },
  closeButton: { position: 'absolute', right: spacing.screen, zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { gap: 20, paddingTop: 8, paddingHorizontal: HORIZONTAL_PADDING },
  footer: { paddingHorizontal: HORIZONTAL_PADDING, paddingTop: spacing.gap },
});
