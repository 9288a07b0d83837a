export const colors = {
  background: '#1A1E16',
  surface: '#2A2F22',
  surfaceRaised: '#343A2C',
  border: '#3F4433',

  text: '#F0E9DC',
  textSubtle: '#D6CFC0',
  textCaption: '#ADA796',

  primary: '#4A6741',
  onPrimary: '#FFFFFF',
  accent: '#C4A882',
  switchTrack: '#6B9E5B',

  scoreGood: '#9CCB7A',
  scoreFair: '#E6B04E',
  scorePoor: '#EB8C7C',
  error: '#EB8C7C',
  info: '#8FB4C7',

  nightShade: '#11151C',
  sun: '#F2B950',
  moon: '#E9E2CC',

  premiumStart: '#1E3A2B',
  premiumEnd: '#4A4A2C',

  // Translucent layers, for use over the sky and over any surface.
  transparent: '#00000000',
  shade: '#00000040',
  track: '#FFFFFF1F',
  highlight: '#F2B95026',
} as const;

export type ColorName = keyof typeof colors;
