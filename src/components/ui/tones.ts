import type { Tone } from "@/models/item-tile";

/** The soft background that goes with each meaningful text color. */
export const SOFT_BACKGROUND_CLASSES: Record<Tone, string> = {
    accent: "bg-accent-soft",
    due: "bg-due-soft",
    lock: "bg-lock-soft",
    error: "bg-error-soft",
    success: "bg-success-soft",
    teal: "bg-teal-soft",
    rose: "bg-rose-soft",
};
