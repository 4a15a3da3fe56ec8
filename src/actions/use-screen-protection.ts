import { useLayoutEffect } from "react";

import { useServices } from "@/context/services-context";

/** Hides the app from screenshots and the app switcher while `isActive`. */
export function useScreenProtection(isActive: boolean): void {
    const { screenProtection } = useServices();
    useLayoutEffect(() => (isActive ? screenProtection.protectScreen() : undefined), [screenProtection, isActive]);
}
