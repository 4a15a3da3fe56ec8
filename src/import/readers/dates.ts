import { parseIsoDate } from "@/models/iso-date";

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const WEBKIT_EPOCH_MS = Date.UTC(1601, 0, 1);
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 80;
const MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

const NUMBER_PATTERN = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/i;
const GROUPED_NUMBER_PATTERN = /^(\d{1,3}(?:[,.'’\s]\d{3}){2,})(?:[.,]\d\d?)?$/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const COMPACT_TIMESTAMP_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)(Z?)$/i;
const NUMERIC_DATE_PATTERN = /^(\d\d?)([/.-]) ?(\d\d?)\2 ?\d\d/;
/** Captures the hour, the minute, the seconds with their colon, the `a` or `p` of AM or PM, the offset, the zone. */
const TIME_PATTERN =
    /(?:^|[\sT:,])(\d\d?):(\d\d)(:\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(?:(?:UTC|GMT)?([+-]\d\d(?::?\d\d)?)|(Z|UTC|GMT))?/i;

/** The order of a numeric date such as 01/02/2024. */
export type DateOrder = "dayFirst" | "monthFirst";

/** Returns the order that `text` shows, "ambiguous" when both orders give different days, or null when it has none. */
export function findDateOrder(text: string): DateOrder | "ambiguous" | null {
    const match = NUMERIC_DATE_PATTERN.exec(text);
    if (match === null) {
        return null;
    }
    const [first, second] = [Number(match[1]), Number(match[3])];
    if (second > 12) {
        return first > 12 ? null : "monthFirst";
    }
    if (first > 12 || match[2] === ".") {
        return "dayFirst";
    }
    return first === second ? null : "ambiguous";
}

/** Infers the unit of `value` from its magnitude. The ranges do not overlap for any date since 1974. */
function convertNumber(value: number): number | null {
    if (value < 1e4) {
        return null;
    }
    if (value < 1e5) {
        // A spreadsheet's day count is in local time.
        const wallClockTime = new Date(SPREADSHEET_EPOCH_MS + Math.round((value * MS_PER_DAY) / 1000) * 1000);
        return parseIsoDate(wallClockTime.toISOString().replace("Z", ""));
    }
    if (value < 1e11) {
        return Math.round(value * 1000);
    }
    if (value < 1e14) {
        return Math.floor(value);
    }
    return Math.floor(value / 1000) + (value < 1e16 ? 0 : WEBKIT_EPOCH_MS);
}

function expandYear(year: string): string {
    if (year.length !== 2) {
        return year;
    }
    return Number(year) < 70 ? `20${year}` : `19${year}`;
}

/** Converts a day in words or numbers to `YYYY-M-D`. */
function convertDay(text: string, order: DateOrder): string | null {
    const numbers = text.match(/\d+/g) ?? [];
    const monthIndex = MONTH_NAMES.findIndex((name) => text.toLowerCase().includes(name));
    const [first = "", second = "", third = ""] = numbers;
    if (numbers.length !== (monthIndex === -1 ? 3 : 2)) {
        return null;
    }
    if (first.length === 4) {
        return monthIndex === -1 ? numbers.join("-") : `${first}-${monthIndex + 1}-${second}`;
    }
    if (monthIndex !== -1) {
        return `${expandYear(second)}-${monthIndex + 1}-${first}`;
    }
    const [month, day] = order === "dayFirst" ? [second, first] : [first, second];
    return `${expandYear(third)}-${month}-${day}`;
}

function parseWrittenDate(text: string, order: DateOrder): number | null {
    const day = convertDay(text.replace(TIME_PATTERN, " "), order);
    if (day === null) {
        return null;
    }
    const time = TIME_PATTERN.exec(text);
    if (time === null) {
        return parseIsoDate(day);
    }
    const [, hour = "", minute = "", second = "", meridiem, offset, zoneName] = time;
    const hourOfDay = meridiem === undefined ? hour : (Number(hour) % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
    return parseIsoDate(`${day}T${hourOfDay}:${minute}${second}${offset ?? zoneName ?? ""}`);
}

/** Parses a date as a source or a spreadsheet writes it, to ms. Returns null when `text` is not a date. */
export function parseSourceDate(text: string, order: DateOrder): number | null {
    if (text.length > MAX_DATE_LENGTH) {
        return null;
    }
    if (COMPACT_DATE_PATTERN.test(text)) {
        return parseIsoDate(text.replace(COMPACT_DATE_PATTERN, "$1-$2-$3"));
    }
    if (COMPACT_TIMESTAMP_PATTERN.test(text)) {
        return parseIsoDate(text.replace(COMPACT_TIMESTAMP_PATTERN, "$1-$2-$3T$4:$5:$6$7"));
    }
    if (NUMBER_PATTERN.test(text)) {
        return convertNumber(Number(text.replace(",", ".")));
    }
    const groupedDigits = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
    if (groupedDigits !== undefined) {
        return convertNumber(Number(groupedDigits.replace(/\D/g, "")));
    }
    return parseIsoDate(text) ?? parseWrittenDate(text, findDateOrder(text) === "monthFirst" ? "monthFirst" : order);
}
