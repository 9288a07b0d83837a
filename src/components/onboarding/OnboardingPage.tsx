import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { skyPalettes } from '../../theme/sky';
import type { SkyState } from '../../types/astro';
import Landscape from '../common/Landscape';
import PageIndicator from './PageIndicator';

const PAGE_PADDING = 24;

interface OnboardingPageProps {
  pageNumber: number;
  skyState: SkyState;
  /** The content over the sky, which takes the height that `children` leave. */
  hero: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

/** The buttons scroll with the texts, so that a small screen shows the disclaimer before them. */
export default function OnboardingPage({
  pageNumber,
  skyState,
  hero,
  buttons,
  children,
}: OnboardingPageProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const backgroundColor = skyPalettes[skyState].stops[0].color;
  return (
    <Animated.View entering={FadeIn} style={styles.page}>
      <View style={{ height: insets.top, backgroundColor }} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.sky}>
          <Landscape skyState={skyState} />
          <View style={styles.hero}>{hero}</View>
        </View>
        <View style={styles.texts}>{children}</View>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          <PageIndicator pageNumber={pageNumber} />
          {buttons}
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sky: { flexGrow: 4 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 12,
    paddingBottom: 108,
  },
  texts: {
    flexGrow: 1,
    gap: 18,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 16,
    paddingBottom: 4,
    backgroundColor: colors.background,
  },
  footer: { gap: 6, paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
});
