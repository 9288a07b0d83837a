/** Dark enough for the colour of each score band to keep a contrast of 4.5:1 over each sky. */
export const SKY_SHADE_COLOR = '#0B0F1694';

/** Above this font scale, a long German word is wider than the space beside the ring. */
export const MAX_HERO_TITLE_SCALE = 1.3;
