import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from "react";

import { addDays } from "@/models/calendar";
import { createDateFormatter, type DateFormatter } from "@/models/date-formatter";
import type { CoreServices } from "@/services/services";

import { createRequiredContext } from "./required-context";
import { useCoreServices } from "./services-context";
import { useVisibilityEffect } from "./use-visibility-effect";

interface DateState {
    formatter: DateFormatter;
    /** Differs whenever the day or a region setting does. */
    key: string;
}

const [DateFormatterContext, useDateFormatter] = createRequiredContext<DateFormatter>("DateFormatterContext");

export { useDateFormatter };

function readDateState({ clock, region }: CoreServices): DateState {
    const settings = region.getSettings();
    const formatter = createDateFormatter(settings, clock.getNow());
    return { formatter, key: JSON.stringify([formatter.today, settings]) };
}

/** Provides the date formatter, which is replaced only when the local day, the time zone or the region changes. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
    const services = useCoreServices();
    const [{ formatter, key }, setState] = useState(() => readDateState(services));
    // Restarts the timer after each check, since timers stop in the background and may fire early.
    const [checkedAt, setCheckedAt] = useState(() => services.clock.getNow());

    function refreshFormatter(): void {
        const state = readDateState(services);
        if (state.key !== key) {
            setState(state);
        }
        setCheckedAt(services.clock.getNow());
    }

    useVisibilityEffect("foreground", refreshFormatter);

    const onMidnight = useEffectEvent(refreshFormatter);
    useEffect(() => {
        const nextMidnight = formatter.getDayStart(addDays(formatter.today, 1));
        const timer = setTimeout(() => onMidnight(), nextMidnight - checkedAt);
        return () => clearTimeout(timer);
    }, [formatter, checkedAt]);

    return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}
