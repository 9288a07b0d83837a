/** The largest font scale at which the labels fit into a chart's insets. */
export const MAX_CHART_FONT_SCALE = 1.3;

export const zeroLineColor = '#ADA79666';
