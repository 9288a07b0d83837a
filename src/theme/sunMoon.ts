import { colors } from './colors';

export const moonColors = {
  shadow: '#282C38',
  maria: '#CEC7B2',
  craterRim: '#D8D1BB',
} as const;

/** The chart's sky colour at each altitude of the sun. */
export const skyScale = {
  altitudesDeg: [-15, -8, -1, 4, 11],
  colors: [colors.nightShade, '#29364F', '#A66C3A', '#6C6247', '#38585A'],
} as const;

export const sunRowColors = {
  horizon: colors.sun,
  civil: '#C98A55',
  nautical: '#6F89B8',
  legalNight: colors.info,
} as const;

export const skyLabelBackground = '#11151CB3';
