import type { IconName } from "../ui/Icon";

/** Returns the icon of the biometric method with this `name`. */
export function getBiometricIcon(name: string): IconName {
    return name === "Face ID" ? "scan-outline" : "finger-print-outline";
}
