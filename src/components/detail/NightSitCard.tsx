import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/format/formatDate';
import { formatScoreLabel } from '../../domain/format/formatScore';
import {
  formatClockTime,
  formatTimeRange,
} from '../../domain/format/formatTime';
import type { NightSit } from '../../domain/scoring/nightSit';
import { getScoreColorName } from '../../theme/scoreColor';
import type { AstroDay } from '../../types/astro';
import type { Location } from '../../types/location';
import { addDays, MS_PER_HOUR } from '../../utils/calendar';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconText from '../common/IconText';
import MoonPhaseImage from '../common/MoonPhaseImage';
import WindowNotes from '../common/WindowNotes';
import MoonlightBars from './MoonlightBars';

interface NightSitCardProps {
  nightSit: NightSit;
  /** The ISO date on whose evening the night starts. */
  eveningDate: string;
  astro: AstroDay;
  location: Location;
  now: number;
}

export default function NightSitCard({
  nightSit: { range, isPolarNight, window, moonlightHours, moonlightLevel },
  eveningDate,
  astro,
  location: { lat, timeZone },
  now,
}: NightSitCardProps): JSX.Element {
  const { t } = useTranslation();
  const weekdays = [eveningDate, addDays(eveningDate, 1)]
    .map(date => formatDate(t, date, 'shortWeekday'))
    .join('–');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="weather-night" size={18} color="moon" />
        <AppText
          role="heading"
          variant="overline"
          color="textCaption"
          style={styles.title}
        >
          {`${t('sit.title.night')} · ${weekdays}`}
        </AppText>
        {window && window.end <= now && (
          <Badge label={t('detail.nightSit.ended')} />
        )}
        {window && (
          <AppText
            aria-label={formatScoreLabel(t, window.score)}
            variant="subtitle"
            color={getScoreColorName(window.score)}
          >
            {window.score}
          </AppText>
        )}
      </View>
      <View style={[styles.row, styles.windowRow]}>
        {window ? (
          <AppText variant="number">
            {formatTimeRange(timeZone, window)}
          </AppText>
        ) : (
          <AppText variant="subtitle" color="textSubtle">
            {isPolarNight
              ? t('detail.nightSit.darkness', {
                  hours: Math.round((range.end - range.start) / MS_PER_HOUR),
                })
              : t('sit.noWindow')}
          </AppText>
        )}
        <View style={styles.row}>
          <MoonPhaseImage
            moonPhase={astro.moonPhase}
            illumination={astro.illumination}
            lat={lat}
            size={20}
          />
          <AppText variant="secondary" color="textSubtle">
            {t(`detail.nightSit.moonlight.${moonlightLevel}`)}
          </AppText>
        </View>
      </View>
      {window && <WindowNotes window={window} timeZone={timeZone} />}
      {isPolarNight && (
        <AppText variant="secondary" color="textSubtle">
          {t('detail.nightSit.polarAdvice', {
            start: formatClockTime(timeZone, range.start),
            end: formatClockTime(timeZone, range.end),
          })}
        </AppText>
      )}
      <MoonlightBars hours={moonlightHours} timeZone={timeZone} now={now} />
      <AppText variant="caption" color="textCaption">
        {t('detail.nightSit.moonlightScale')}
      </AppText>
      <IconText
        icon="scale-balance"
        text={t('detail.nightSit.rules')}
        color="info"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  windowRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
