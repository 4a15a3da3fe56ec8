import { nativeRegion } from "@/native/region";

const mockPhone = { languageTag: "en-US", timeZone: "America/New_York", uses24hourClock: false };

jest.mock("expo-localization", () => ({
    getLocales: () => [{ languageTag: mockPhone.languageTag }, { languageTag: "fr-FR" }],
    getCalendars: () => [{ timeZone: mockPhone.timeZone, uses24hourClock: mockPhone.uses24hourClock }],
}));

test("reads the first language, the time zone and the 24-hour switch anew on each call", () => {
    nativeRegion.getSettings();
    Object.assign(mockPhone, { languageTag: "de-DE", timeZone: "Europe/Berlin", uses24hourClock: true });

    expect(nativeRegion.getSettings()).toEqual({ locale: "de-DE", timeZone: "Europe/Berlin", uses24HourClock: true });
});
