import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/format/formatTime';
import type { DayNoticeKind } from '../../domain/sunMoon/dayNotices';
import type { AstroDay } from '../../types/astro';
import type { IconName } from './Icon';
import Notice from './Notice';

const ICONS: Record<DayNoticeKind, IconName> = {
  polarDay: 'white-balance-sunny',
  polarDayStarts: 'weather-sunset-up',
  polarDayEnds: 'weather-sunset-down',
  polarNight: 'weather-night',
  twilightAllNight: 'weather-sunset',
  clocksForward: 'update',
  clocksBack: 'history',
};

interface DayNoticeProps {
  kind: DayNoticeKind;
  day: AstroDay;
  /** A sentence that follows the text of `kind`. */
  suffix?: string;
}

export default function DayNotice({
  kind,
  day: { range },
  suffix,
}: DayNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const text = t(`sunMoon.notice.${kind}`, {
    duration: formatDuration(t, range.end - range.start),
  });
  return (
    <Notice icon={ICONS[kind]} message={suffix ? `${text} ${suffix}` : text} />
  );
}
