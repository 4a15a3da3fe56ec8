import type Ionicons from "@expo/vector-icons/Ionicons";

/** The names of Ionicons, and a pushpin, which that set lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | "pushpin" | "pushpin-outline";

/** The outline of the pushpin, in a 24 × 24 view box. */
export const PUSHPIN_PATH = "M8 3h8M9.5 3v6.5L6 15h12l-3.5-5.5V3zM12 15v6.5";
