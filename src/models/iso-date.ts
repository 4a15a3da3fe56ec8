const ISO_DATE_PATTERN =
    /^(\d{4})-(\d\d?)-(\d\d?)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(Z|UTC|GMT|([+-])(\d\d)(?::?(\d\d))?)?$/i;

/**
 * Parses an ISO 8601 date, with optional time, fraction and offset, to ms. A value with no offset is local time.
 * Returns null when `text` is invalid. `Date.parse` differs between engines on all but the full form.
 */
export function parseIsoDate(text: string): number | null {
    const match = ISO_DATE_PATTERN.exec(text);
    if (match === null) {
        return null;
    }
    const [year, monthIndex, day] = [Number(match[1]), Number(match[2]) - 1, Number(match[3])];
    const [hour, minute, second] = [Number(match[4] ?? 0), Number(match[5] ?? 0), Number(match[6] ?? 0)];
    const millisecond = Number((match[7] ?? "").slice(0, 3).padEnd(3, "0"));
    const offsetMinutes = (match[9] === "-" ? -1 : 1) * (Number(match[10] ?? 0) * 60 + Number(match[11] ?? 0));
    const utcDate = new Date(Date.UTC(year, monthIndex, day, hour, minute, second, millisecond));
    // Date carries an out-of-range field into the next one, and reads a year below 100 as 19xx.
    if (year < 100 || utcDate.getUTCMonth() !== monthIndex || hour > 23 || minute > 59 || second > 59) {
        return null;
    }
    return match[8] === undefined
        ? new Date(year, monthIndex, day, hour, minute, second, millisecond).getTime()
        : utcDate.getTime() - offsetMinutes * 60_000;
}
