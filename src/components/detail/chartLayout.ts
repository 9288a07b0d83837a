import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from '../../domain/scoreBand';

export const GRID_SCORES = [0, MIN_FAIR_SCORE, MIN_GOOD_SCORE, 100];

export const PLOT_HEIGHT = 140;

/** The space around the plot for its labels. `left` also keeps a drag clear of the iOS edge swipe. */
export const PLOT_INSETS = {
  top: 22,
  right: 14,
  bottom: 26,
  left: 36,
} as const;

export const CHART_HEIGHT = PLOT_INSETS.top + PLOT_HEIGHT + PLOT_INSETS.bottom;

export const CURVE_STROKE_WIDTH = 3;
