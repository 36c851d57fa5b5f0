export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 14, button: 16, card: 20, sheet: 28, full: 999 } as const;

/** The smallest width and height of a touch target, hit slop included. */
export const MIN_TOUCH_SIZE = 48;
