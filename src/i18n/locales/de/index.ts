import type { Texts } from '../en';
import { about } from './about';
import { alerts } from './alerts';
import { common } from './common';
import { detail } from './detail';
import { format } from './format';
import { locations } from './locations';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { settings } from './settings';
import { sit } from './sit';
import { species } from './species';
import { sunMoon } from './sunMoon';
import { today } from './today';
import { weather } from './weather';
import { week } from './week';
import { widgets } from './widgets';

export const de: Texts = {
  about,
  alerts,
  common,
  detail,
  format,
  locations,
  onboarding,
  paywall,
  settings,
  sit,
  species,
  sunMoon,
  today,
  weather,
  week,
  widgets,
};
