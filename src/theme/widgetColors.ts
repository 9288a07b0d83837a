/** The top of the widgets' gradient, which ends in `colors.background`. */
export const widgetColors = { sky: '#26343A' } as const;
