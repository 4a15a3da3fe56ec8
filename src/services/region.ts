import type { RegionSettings } from "@/models/date-formatter";

export interface Region {
    /** Returns the current settings. The user can change them while the app is in the background. */
    getSettings(): RegionSettings;
}

/** The region of a browser or of Node, for entry points other than the phone. */
export const intlRegion: Region = {
    getSettings() {
        const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
        return { locale, timeZone, uses24HourClock: hour12 !== true };
    },
};
