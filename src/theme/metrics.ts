export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 };

export const PAGE_MARGIN = spacing.lg;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.45;

/** How far text may grow where its box cannot, as in a counter or an avatar. */
export const TIGHT_FONT_SCALE = 1.2;

export const shadows = {
  low: '0 1px 3px rgba(0, 0, 0, 0.12)',
  high: '0 6px 16px rgba(0, 0, 0, 0.12)',
  upward: '0 -4px 16px rgba(0, 0, 0, 0.1)',
};
