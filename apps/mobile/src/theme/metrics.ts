export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const PAGE_MARGIN = SPACING.xl;

export const RADIUS = { field: 16, row: 18, card: 22, sheet: 28, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  chip: 38,
  button: 56,
  compactButton: 48,
  field: 52,
  tabBar: 64,
} as const;
