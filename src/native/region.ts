import { getCalendars, getLocales } from "expo-localization";

import type { Region } from "@/services/region";

/** Reads the phone's settings. Hermes's own `Intl` defaults miss the 24-hour switch. */
export const nativeRegion: Region = {
    getSettings() {
        const [{ languageTag }] = getLocales();
        // The library's types allow null, which only its web build returns.
        const [{ timeZone, uses24hourClock }] = getCalendars();
        return { locale: languageTag, timeZone: timeZone ?? "UTC", uses24HourClock: uses24hourClock === true };
    },
};
