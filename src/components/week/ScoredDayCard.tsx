import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShortTemperature } from '../../domain/format/formatWeather';
import {
  formatDaySummary,
  listHazardNotes,
} from '../../domain/week/formatWeek';
import { findTopSpecies } from '../../domain/week/highestScore';
import { summarizeWeather } from '../../domain/week/summarizeWeather';
import { getScoreColorName } from '../../theme/scoreColor';
import type { DayForecast } from '../../types/score';
import AppText from '../common/AppText';
import DeferredContent from '../common/DeferredContent';
import IconText from '../common/IconText';
import ScoreRing from '../common/ScoreRing';
import SpeciesPortrait from '../common/SpeciesPortrait';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import WeatherIcon from '../common/WeatherIcon';
import DayCard, { DAY_RING_SIZE, type DayCardBaseProps } from './DayCard';
import { useScaledWidth } from './useScaledWidth';

const PORTRAIT_SIZE = 40;
const WEATHER_COLUMN_WIDTH = 62;
/** Fits "100" on one line. */
const SCORE_WIDTH = 28;

interface ScoredDayCardProps extends DayCardBaseProps {
  dayForecast: DayForecast;
  isBestOfWeek: boolean;
}

export default function ScoredDayCard({
  dayForecast,
  isBestOfWeek,
  ...baseProps
}: ScoredDayCardProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const weatherWidth = useScaledWidth(WEATHER_COLUMN_WIDTH);
  const scoreWidth = useScaledWidth(SCORE_WIDTH);
  const { astro, scores } = dayForecast;
  const { condition, maxTempC, minTempC } = summarizeWeather(dayForecast);
  const speciesId = findTopSpecies(dayForecast);
  const speciesScore = scores[speciesId].score;
  const isPolarNight = astro.missingSunEventReasons.horizon === 'staysBelow';
  return (
    <DayCard
      {...baseProps}
      description={formatDaySummary(t, dayForecast)}
      isHighlighted={isBestOfWeek}
      footer={listHazardNotes(t, scores.general).map(({ text, isSafe }) => (
        <IconText
          key={text}
          icon="alert-outline"
          text={text}
          color={isSafe ? 'scoreFair' : 'error'}
        />
      ))}
    >
      <View style={[styles.weather, { minWidth: weatherWidth }]}>
        <WeatherIcon condition={condition} isNight={isPolarNight} />
        <AppText variant="caption" color="textCaption">
          {`${formatShortTemperature(t, maxTempC)} / ${formatShortTemperature(t, minTempC)}`}
        </AppText>
      </View>
      <View style={[styles.species, isCompact && styles.compactSpecies]}>
        <View style={styles.portrait}>
          <DeferredContent>
            <SpeciesPortrait speciesId={speciesId} size={PORTRAIT_SIZE} />
          </DeferredContent>
        </View>
        <View style={[styles.speciesTexts, { minWidth: scoreWidth }]}>
          {!isCompact && (
            <AppText variant="secondary" color="textSubtle" numberOfLines={1}>
              {t(`species.name.${speciesId}`)}
            </AppText>
          )}
          <AppText variant="headline" color={getScoreColorName(speciesScore)}>
            {speciesScore}
          </AppText>
        </View>
      </View>
      <ScoreRing score={scores.general.score} size={DAY_RING_SIZE} />
    </DayCard>
  );
}

const styles = StyleSheet.create({
  weather: { alignItems: 'center' },
  species: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
  compactSpecies: { flexWrap: 'wrap', justifyContent: 'center' },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE },
  speciesTexts: { flexShrink: 1 },
});
