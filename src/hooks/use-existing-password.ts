import { useState } from "react";

import { useVisibilityEffect } from "@/context/use-visibility-effect";

/** Holds a typed existing password, and clears it when the app goes to the background. */
export function useExistingPassword(): [string, (password: string) => void] {
    const [password, setPassword] = useState("");
    useVisibilityEffect("background", () => setPassword(""));
    return [password, setPassword];
}
