export const spacing = { screen: 16, card: 14, gap: 12 } as const;

export const radii = { card: 14, control: 12, badge: 7, sheet: 24 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 56 } as const;
