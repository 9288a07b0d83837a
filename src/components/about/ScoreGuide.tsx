import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { BASE_SCORE } from '../../domain/scoring/hourlyScore';
import Section from '../common/Section';
import BandScale from './BandScale';
import FactorRangeList from './FactorRangeList';
import TopicList from './TopicList';

export default function ScoreGuide(): JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <BandScale />
      <Section title={t('about.score.factors', { baseScore: BASE_SCORE })}>
        <FactorRangeList />
      </Section>
      <Section title={t('about.score.results')}>
        <TopicList
          topicIds={['dayScore', 'windows', 'species', 'legalNight']}
        />
      </Section>
    </>
  );
}
