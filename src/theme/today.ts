/** Dark enough for the colour of each score band to keep a contrast of 4.5:1 over each sky. */
export const SKY_SHADE_COLOR = '#0B0F1694';
