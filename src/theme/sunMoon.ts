export const moonColors = {
  shadow: '#282C38',
  maria: '#C6BFAA',
  craterRim: '#D5CEB8',
} as const;
