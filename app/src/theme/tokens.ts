export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = { field: 6, card: 12, chip: 24 } as const;

export const SIZE = {
    /** The minimum width and height of anything that can be tapped. */
    touchTarget: 44,
    /** The minimum height of a field or a button. */
    field: 52,
    squareButton: 50,
    icon: 24,
    /** On a tablet, content is centered in a column of this width. */
    maxContentWidth: 680,
    /** The maximum width of a modal card or a frosted panel. */
    maxPanelWidth: 460,
    /** A shorter window gets smaller pictures and margins. */
    minTallWindowHeight: 760,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;
