import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import CreditList from '../components/about/CreditList';
import PageIntro from '../components/about/PageIntro';
import ScoreGuide from '../components/about/ScoreGuide';
import TopicList from '../components/about/TopicList';
import ScreenLayout from '../components/common/ScreenLayout';
import StackHeader from '../components/common/StackHeader';
import { useAppDispatch } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/routes';
import { openUrl } from '../store/thunks/links';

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
  const { page } = route.params;

  function renderContent(): JSX.Element {
    switch (page) {
      case 'score':
        return <ScoreGuide />;
      case 'sources':
        return <CreditList onOpenUrl={url => void dispatch(openUrl(url))} />;
      default:
        return <TopicList topicIds={PAGE_TOPIC_IDS[page]} />;
    }
  }

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={t(`about.${page}.title`)}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <PageIntro
        headline={t(`about.${page}.headline`)}
        summary={t(`about.${page}.summary`)}
      />
      {renderContent()}
    </ScreenLayout>
  );
}
