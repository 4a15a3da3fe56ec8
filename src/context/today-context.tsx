import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";

import { createRequiredContext } from "./required-context";
import { useServices } from "./services-context";

const [TodayContext, useToday] = createRequiredContext<number>("TodayContext");

export { useToday };

/** Provides a time, in ms, within the current local day. It updates at midnight and on return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
    const { clock } = useServices();
    const [today, setToday] = useState(() => clock.getNow());

    useEffect(() => {
        const updateToday = (): void => setToday(clock.getNow());
        const timer = setTimeout(updateToday, startOfDay(addDays(today, 1)).getTime() - clock.getNow());
        const subscription = AppState.addEventListener("change", (status) => {
            if (status === "active") {
                updateToday();
            }
        });
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [clock, today]);

    return <TodayContext value={today}>{children}</TodayContext>;
}
