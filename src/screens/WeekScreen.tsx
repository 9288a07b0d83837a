import { useDeferredValue, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenLayout from '../components/common/ScreenLayout';
import SegmentedControl from '../components/common/SegmentedControl';
import { formatWeekRange } from '../domain/week/formatWeek';
import { useAppSelector } from '../hooks/useAppStore';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { selectAccess } from '../store/selectors/access';
import { selectToday } from '../store/selectors/selection';
import ScoreFooter from './connected/ScoreFooter';
import StaleForecastNotice from './connected/StaleForecastNotice';
import TabHeader from './connected/TabHeader';
import WeekCompare from './connected/WeekCompare';
import WeekDays from './connected/WeekDays';

const VIEWS = ['days', 'compare'] as const;

type WeekView = (typeof VIEWS)[number];

export default function WeekScreen(): JSX.Element {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const { isPremium } = useAppSelector(selectAccess);
  const today = useAppSelector(selectToday);
  const [view, setView] = useState<WeekView>('days');
  // The control responds to a press first, and the new view renders in time slices.
  const deferredView = useDeferredValue(view);
  const visibleView = isPremium ? deferredView : 'days';
  const subtitle = `${t('common.screen.week')} · ${formatWeekRange(t, today)}`;
  return (
    <ScreenLayout
      hasTabBar
      header={<TabHeader subtitle={subtitle} />}
      refreshControl={refreshControl}
    >
      {isPremium && (
        <SegmentedControl
          label={t('week.view.label')}
          segments={VIEWS.map(value => ({
            value,
            label: t(`week.view.${value}`),
          }))}
          selectedValue={view}
          onChange={setView}
          segmentWidth="equal"
        />
      )}
      <StaleForecastNotice />
      {visibleView === 'days' ? <WeekDays /> : <WeekCompare />}
      <ScoreFooter />
    </ScreenLayout>
  );
}
