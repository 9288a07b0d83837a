import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/format/formatTime';
import {
  listDayNotices,
  type DayNotice,
} from '../../domain/sunMoon/dayNotices';
import type { AstroDay } from '../../types/astro';
import type { IconName } from '../common/Icon';
import Notice from '../common/Notice';

const NOTICE_ICONS: Record<DayNotice, IconName> = {
  polarDay: 'white-balance-sunny',
  polarDayStarts: 'weather-sunset-up',
  polarDayEnds: 'weather-sunset-down',
  polarNight: 'weather-night',
  twilightAllNight: 'weather-sunset',
  clocksForward: 'update',
  clocksBack: 'history',
};

interface DayNoticesProps {
  day: AstroDay;
}

export default function DayNotices({ day }: DayNoticesProps): JSX.Element {
  const { t } = useTranslation();
  const duration = formatDuration(t, day.range.end - day.range.start);
  return (
    <>
      {listDayNotices(day).map(notice => (
        <Notice
          key={notice}
          icon={NOTICE_ICONS[notice]}
          message={t(`sunMoon.notice.${notice}`, { duration })}
        />
      ))}
    </>
  );
}
