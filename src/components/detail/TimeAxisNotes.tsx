import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { listTimeGaps } from '../../domain/chart/timeGaps';
import { formatTimeRange } from '../../domain/format/formatTime';
import { findClockNotice } from '../../domain/sunMoon/dayNotices';
import type { DayForecast } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';
import DayNotice from '../common/DayNotice';
import Notice from '../common/Notice';

interface TimeAxisNotesProps {
  dayForecast: DayForecast;
  timeZone: string;
}

/** Explains a gap in the curve, and a date that has 23 or 25 hours. */
export default function TimeAxisNotes({
  dayForecast: { range, astro, weatherHours },
  timeZone,
}: TimeAxisNotesProps): JSX.Element {
  const { t } = useTranslation();
  const clockNotice = findClockNotice(astro);
  const hourRanges = weatherHours.map(({ time }) => ({
    start: time,
    end: time + MS_PER_HOUR,
  }));
  const missingRanges = listTimeGaps(hourRanges, range).map(gap =>
    formatTimeRange(timeZone, gap),
  );
  return (
    <>
      {missingRanges.length > 0 && (
        <Notice
          icon="cloud-question-outline"
          message={t('detail.chart.missingHours', {
            ranges: missingRanges.join(', '),
          })}
        />
      )}
      {clockNotice && <DayNotice kind={clockNotice} day={astro} />}
    </>
  );
}
