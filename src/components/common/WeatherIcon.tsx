import type { JSX } from 'react';
import type { WeatherCondition } from '../../domain/weather/weatherCondition';
import Icon, { type IconName } from './Icon';

const DAY_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  showers: 'weather-partly-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
};

const NIGHT_ICONS: Record<WeatherCondition, IconName> = {
  ...DAY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
  showers: 'weather-rainy',
};

interface WeatherIconProps {
  condition: WeatherCondition | null;
  isNight?: boolean;
}

export default function WeatherIcon({
  condition,
  isNight,
}: WeatherIconProps): JSX.Element {
  const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
  return (
    <Icon name={condition ? icons[condition] : 'minus'} color="textSubtle" />
  );
}
