import type { JSX, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/layout';

interface ScreenLayoutProps {
  header: ReactNode;
  /** Stays visible below the scrolled content. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** A fixed header above scrolled content, inside the safe area. */
export default function ScreenLayout({
  header,
  footer,
  hasTabBar,
  refreshControl,
  children,
}: ScreenLayoutProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const bottomPadding = {
    paddingBottom: spacing.screen + (hasTabBar ? 0 : insets.bottom),
  };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.screen,
    paddingTop: 4,
  },
  footer: { paddingHorizontal: spacing.screen, paddingTop: 8 },
});
