import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listSitWindows } from '../../domain/scoring/listSitWindows';
import { findPolarNotice } from '../../domain/sunMoon/dayNotices';
import type { DayForecast, SitWindow } from '../../types/score';
import type { ScoreId } from '../../types/species';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DayNotice from '../common/DayNotice';
import Notice from '../common/Notice';
import WindowNotes from '../common/WindowNotes';

interface DayNotesProps {
  dayForecast: DayForecast;
  scoreId: ScoreId;
  timeZone: string;
}

function hasNotes(window: SitWindow): boolean {
  return window.hazards.length > 0 || window.legalNightBoundary !== null;
}

/** What qualifies the summary: notes on its windows, polar day or night, and the wild boar exemption. */
export default function DayNotes({
  dayForecast: { astro, scores },
  scoreId,
  timeZone,
}: DayNotesProps): JSX.Element {
  const { t } = useTranslation();
  const windowsWithNotes = listSitWindows(scores[scoreId]).filter(hasNotes);
  const polarNotice = findPolarNotice(astro);
  return (
    <>
      {windowsWithNotes.length > 0 && (
        <Card style={styles.card}>
          {windowsWithNotes.map(window => (
            <View key={window.kind} style={styles.window}>
              <AppText variant="overline" color="textCaption">
                {t(`sit.title.${window.kind}`)}
              </AppText>
              <WindowNotes window={window} timeZone={timeZone} />
            </View>
          ))}
        </Card>
      )}
      {polarNotice && (
        <DayNotice
          kind={polarNotice}
          day={astro}
          suffix={t('detail.polarEffect')}
        />
      )}
      {scoreId === 'boar' && (
        <Notice icon="scale-balance" message={t('detail.boarNote')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  window: { gap: 4 },
});
