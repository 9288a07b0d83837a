import type { JSX, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { skyPalettes } from '../../theme/sky';
import type { SkyState } from '../../types/astro';
import Landscape from '../common/Landscape';

/** Keeps the bright part of the sky below the hero's text, however many lines that has. */
const GRADIENT_HEIGHT = 324;

interface SkyLayoutProps {
  skyState: SkyState;
  /** The content over the sky. */
  hero: ReactNode;
  refreshControl: ScrollViewProps['refreshControl'];
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolls below the status bar. The sky's top colour fills that bar and an overscroll at the top. */
export default function SkyLayout({
  skyState,
  hero,
  refreshControl,
  scrollRef,
  children,
}: SkyLayoutProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const backgroundColor = skyPalettes[skyState].stops[0].color;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.backdrop, { backgroundColor }]} />
      <ScrollView ref={scrollRef} refreshControl={refreshControl}>
        <View>
          <Landscape skyState={skyState} gradientHeight={GRADIENT_HEIGHT} />
          {hero}
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, width: '100%', height: '60%' },
  content: {
    gap: spacing.gap,
    padding: spacing.screen,
    paddingTop: 4,
    backgroundColor: colors.background,
  },
});
