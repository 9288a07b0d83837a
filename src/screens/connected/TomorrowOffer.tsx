import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import LockedRing from '../../components/common/LockedRing';
import ScoreRing from '../../components/common/ScoreRing';
import WindowNotes from '../../components/common/WindowNotes';
import TomorrowCard from '../../components/today/TomorrowCard';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { formatTimeRange } from '../../domain/format/formatTime';
import {
  formatHazards,
  formatLegalNightNote,
} from '../../domain/format/formatWindow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useVisibleDay } from '../../hooks/useVisibleDay';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccessibleDates } from '../../store/selectors/access';
import { selectDayForecast } from '../../store/selectors/scores';
import { updateSelection } from '../../store/slices/selection';
import { addDays } from '../../utils/calendar';

const RING_SIZE = 48;

/** Leads to tomorrow, through Paywall when that date is locked. */
export default function TomorrowOffer(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { location, today } = useVisibleDay();
  const date = addDays(today, 1);
  const isLocked = useAppSelector(
    state => !selectAccessibleDates(state, location).includes(date),
  );
  const dayForecast = useAppSelector(state =>
    isLocked ? null : selectDayForecast(state, location, date),
  );
  const window = dayForecast?.scores.general.morningWindow;

  function showTomorrow(): void {
    dispatch(updateSelection({ date }));
  }

  if (isLocked) {
    return (
      <TomorrowCard
        ring={<LockedRing size={RING_SIZE} />}
        subtitle={t('today.tomorrow.locked')}
        onPress={() =>
          navigation.navigate('Paywall', { intent: { type: 'openDate', date } })
        }
      />
    );
  }
  if (!window) {
    return (
      <TomorrowCard
        ring={<ScoreRing score={null} size={RING_SIZE} />}
        subtitle={t(dayForecast ? 'sit.noWindow' : 'weather.needsData')}
        onPress={showTomorrow}
      />
    );
  }
  return (
    <TomorrowCard
      ring={<ScoreRing score={window.score} size={RING_SIZE} />}
      subtitle={formatTimeRange(location.timeZone, window)}
      detailLabels={[
        formatScoreLabel(t, window.score),
        formatHazards(t, window),
        formatLegalNightNote(t, location.timeZone, window),
      ]}
      onPress={showTomorrow}
    >
      <WindowNotes window={window} timeZone={location.timeZone} />
    </TomorrowCard>
  );
}
