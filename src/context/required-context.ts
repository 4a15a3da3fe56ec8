import { createContext, use, type Context } from "react";

/** Creates a context with no default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
    const context = createContext<Value | null>(null);
    function useRequiredValue(): Value {
        const value = use(context);
        if (value === null) {
            throw new Error(`${name} has no provider above this component`);
        }
        return value;
    }
    return [context, useRequiredValue];
}
