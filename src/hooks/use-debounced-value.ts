import { useEffect, useState } from "react";

/** Returns `value` as it was when it last stayed unchanged for `delayMs`, or its first value until then. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
    const [debouncedValue, setDebouncedValue] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timer);
    }, [value, delayMs]);
    return debouncedValue;
}
