import { lazy, Suspense, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CreditList from '../components/about/CreditList';
import PageIntro from '../components/about/PageIntro';
import ScoreGuide from '../components/about/ScoreGuide';
import TopicList from '../components/about/TopicList';
import ScreenLayout from '../components/common/ScreenLayout';
import Spinner from '../components/common/Spinner';
import StackHeader from '../components/common/StackHeader';
import { useAppDispatch } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/routes';
import { openUrl } from '../store/thunks/links';

const LicenseList = lazy(() => import('../components/about/LicenseList'));

const PAGE_TOPIC_IDS = {
  disclaimers: ['law', 'sunTimes', 'safety', 'estimates', 'solunar'],
  privacy: [
    'storage',
    'position',
    'weather',
    'purchases',
    'alerts',
    'deletion',
  ],
  terms: [
    'subscription',
    'renewal',
    'expiry',
    'availability',
    'responsibility',
  ],
} as const;

export default function AboutScreen({
  navigation,
  route,
}: RootScreenProps<'About'>): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { page } = route.params;

  const header = (
    <StackHeader
      title={t(`about.${page}.title`)}
      onBack={() => navigation.goBack()}
    />
  );
  const intro = (
    <PageIntro
      headline={t(`about.${page}.headline`)}
      summary={t(`about.${page}.summary`)}
    />
  );

  function renderPage(content: JSX.Element): JSX.Element {
    return (
      <ScreenLayout header={header}>
        {intro}
        {content}
      </ScreenLayout>
    );
  }

  switch (page) {
    case 'score':
      return renderPage(<ScoreGuide />);
    case 'sources':
      return renderPage(
        <CreditList onOpenUrl={url => void dispatch(openUrl(url))} />,
      );
    case 'licenses':
      // A virtualized list cannot be inside the scroll view of `ScreenLayout`.
      return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
          {header}
          <Suspense fallback={<Spinner label={t('about.licenses.loading')} />}>
            <LicenseList intro={intro} />
          </Suspense>
        </View>
      );
    default:
      return renderPage(<TopicList topicIds={PAGE_TOPIC_IDS[page]} />);
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
