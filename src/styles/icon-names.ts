import type Ionicons from "@expo/vector-icons/Ionicons";

/** The names of Ionicons, and a pushpin, which that set lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | "pushpin" | "pushpin-outline";
