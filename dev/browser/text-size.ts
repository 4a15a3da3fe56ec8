import { Dimensions } from "react-native";

/**
 * A browser has no system text size, so its `fontScale` is always 1. From the next resize on, this reports the root
 * element's `data-font-scale` instead. It must run before any component subscribes to the dimensions.
 */
export function followFontScale(): void {
    Dimensions.addEventListener("change", ({ window }) => {
        window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
    });
}
