export const RADII = { hero: 24, card: 20, button: 16, field: 14, tile: 12, tag: 9 } as const;

export const SCREEN_MARGIN = 16;

/** The height of the tab bar without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 54;

export const FLOATING_SHADOW = { boxShadow: '0 6px 16px rgba(10, 12, 24, 0.28)' } as const;
