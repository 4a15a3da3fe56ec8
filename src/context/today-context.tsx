import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "./required-context";
import { useCoreServices } from "./services-context";
import { useVisibilityEffect } from "./use-visibility-effect";

const [TodayContext, useToday] = createRequiredContext<number>("TodayContext");

export { useToday };

/** Provides a time, in ms, within the current local day. It updates at midnight and on return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
    const { clock } = useCoreServices();
    const [today, setToday] = useState(() => clock.getNow());

    useVisibilityEffect("foreground", () => setToday(clock.getNow()));

    useEffect(() => {
        const msUntilMidnight = startOfDay(addDays(today, 1)).getTime() - clock.getNow();
        const timer = setTimeout(() => setToday(clock.getNow()), msUntilMidnight);
        return () => clearTimeout(timer);
    }, [clock, today]);

    return <TodayContext value={today}>{children}</TodayContext>;
}
