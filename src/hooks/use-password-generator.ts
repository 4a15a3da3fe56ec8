import { useState } from "react";

import { useCoreServices } from "@/context/services-context";
import { DEFAULT_GENERATOR_OPTIONS, generatePassword, type GeneratorOptions } from "@/lock/password-generator";

export interface PasswordGenerator {
    password: string;
    options: GeneratorOptions;
    /** Draws a new password, with `changes` applied to the options. */
    regeneratePassword(changes?: Partial<GeneratorOptions>): void;
}

/** Holds a generated password and the options that it was drawn with. */
export function usePasswordGenerator(): PasswordGenerator {
    const { crypto } = useCoreServices();
    const [options, setOptions] = useState(DEFAULT_GENERATOR_OPTIONS);
    const [password, setPassword] = useState(() => generatePassword(crypto, options));

    function regeneratePassword(changes: Partial<GeneratorOptions> = {}): void {
        const nextOptions = { ...options, ...changes };
        setOptions(nextOptions);
        setPassword(generatePassword(crypto, nextOptions));
    }

    return { password, options, regeneratePassword };
}
