import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatEventLabel } from '../../domain/sunMoon/eventText';
import {
  formatMissingMoonEvents,
  formatMoonSummary,
  listMoonEventTexts,
} from '../../domain/sunMoon/moonText';
import type { AstroDay } from '../../types/astro';
import type { Location } from '../../types/location';
import { interpolateClamped } from '../../utils/math';
import AppText from '../common/AppText';
import Card from '../common/Card';
import MoonPhaseImage from '../common/MoonPhaseImage';
import EventTime from './EventTime';

interface MoonCardProps {
  location: Location;
  day: AstroDay;
}

export default function MoonCard({
  location,
  day,
}: MoonCardProps): JSX.Element {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const missingEventsText = formatMissingMoonEvents(t, day);
  return (
    <Card style={styles.card}>
      <MoonPhaseImage
        moonPhase={day.moonPhase}
        illumination={day.illumination}
        lat={location.lat}
        size={interpolateClamped(windowWidth, [320, 390], [68, 92])}
      />
      <View style={styles.texts}>
        <AppText variant="subtitle">
          {t(`sunMoon.moon.phase.${day.moonPhaseName}`)}
        </AppText>
        <AppText variant="secondary" color="textSubtle">
          {formatMoonSummary(t, location.timeZone, day)}
        </AppText>
        <View style={styles.events}>
          {listMoonEventTexts(t, location.timeZone, day).map(
            ({ name, ...event }) => (
              <View
                key={name}
                accessible
                aria-label={formatEventLabel(name, event)}
              >
                <AppText variant="caption" color="textCaption">
                  {name}
                </AppText>
                <EventTime {...event} />
              </View>
            ),
          )}
        </View>
        {missingEventsText !== null && (
          <AppText variant="label" color="accent">
            {missingEventsText}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    marginTop: 8,
  },
});
