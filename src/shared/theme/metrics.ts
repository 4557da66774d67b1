export const space = {xs: 4, sm: 8, gutter: 12, md: 16, lg: 20, xl: 24} as const;

export const radius = {card: 28, control: 24, picture: 20, pill: 999} as const;

export const size = {control: 48, target: 44, icon: 22} as const;

export const motion = {standardMs: 180, tabsMs: 260, shimmerMs: 1400} as const;
