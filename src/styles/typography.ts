/** Each weight is a separate family, because Android cannot select a weight of a font loaded at run time. */
export const FONT_FAMILIES = {
    regular: "Inter-Regular",
    medium: "Inter-Medium",
    semibold: "Inter-SemiBold",
    bold: "Inter-Bold",
    mono: "IBMPlexMono-Regular",
} as const;

/** Font sizes and line heights, in points. */
export const TYPE_SCALE = {
    display: { fontSize: 38, lineHeight: 48 },
    title: { fontSize: 22, lineHeight: 28 },
    header: { fontSize: 19, lineHeight: 24 },
    body: { fontSize: 16, lineHeight: 22 },
    small: { fontSize: 14, lineHeight: 20 },
    meta: { fontSize: 13, lineHeight: 18 },
    label: { fontSize: 12, lineHeight: 16 },
} as const;

export const MAX_FONT_SCALE = 2;

/** The largest text scale in headers and the tab bar, whose controls share one line. */
export const CHROME_FONT_SCALE = 1.2;

/** The largest text scale in a menu, whose rows have a fixed height. */
export const MENU_FONT_SCALE = 1.45;
