export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, wide: 32 } as const;

export const radius = {
  chip: 6,
  box: 8,
  inset: 10,
  button: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 600;

export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.03)',
  sheet: '0 -4px 16px rgba(13, 17, 43, 0.14)',
  tabBar: '0 8px 24px rgba(148, 194, 60, 0.22)',
} as const;
