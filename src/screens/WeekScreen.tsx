import type { JSX } from 'react';
import ScreenLayout from '../components/common/ScreenLayout';
import { useVisibleDay } from '../hooks/useVisibleDay';
import ScoreFooter from './connected/ScoreFooter';
import StaleForecastNotice from './connected/StaleForecastNotice';
import TabHeader from './connected/TabHeader';

export default function WeekScreen(): JSX.Element {
  const { date } = useVisibleDay();
  return (
    <ScreenLayout hasTabBar header={<TabHeader subtitle={date} />}>
      <StaleForecastNotice />
      <ScoreFooter />
    </ScreenLayout>
  );
}
