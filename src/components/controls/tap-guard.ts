import type { GestureResponderEvent } from "react-native";

/** Two taps within this time are a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 32;

interface Tap {
    x: number;
    y: number;
    timeMs: number;
}

/** The latest tap that may have moved something. There is one for the app, as there is one screen. */
let previousTap: Tap | null = null;
let ignoredUntilMs = 0;

/** Returns null for an activation with no position: a keyboard's or a screen reader's. */
function readTap(event: GestureResponderEvent | undefined): Tap | null {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // The event's own time stays right when rendering delays its handler.
    return event && pageX && pageY ? { x: pageX, y: pageY, timeMs: event.timeStamp } : null;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
    const intervalMs = Math.abs(second.timeMs - first.timeMs);
    const distance = Math.hypot(second.x - first.x, second.y - first.y);
    return intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_DISTANCE;
}

/** Ignores taps anywhere for `durationMs`. It follows a tap on a library's control, whose position is unknown. */
export function ignoreTaps(durationMs: number): void {
    ignoredUntilMs = performance.now() + durationMs;
}

function isIgnored(tap: Tap): boolean {
    return performance.now() < ignoredUntilMs || (previousTap !== null && isDoubleTap(previousTap, tap));
}

/**
 * Returns whether a press should act. The second half of a double tap must not, because the first half may have put
 * another control under the finger. A press with `isRepeatable` moves nothing, so any tap may follow it.
 */
export function acceptTap(event: GestureResponderEvent | undefined, isRepeatable = false): boolean {
    const tap = readTap(event);
    if (tap !== null && isIgnored(tap)) {
        return false;
    }
    previousTap = isRepeatable ? null : tap;
    return true;
}
