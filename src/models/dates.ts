/** Formats a remaining duration, rounded up to whole seconds: "4:32". */
export function formatCountdown(durationMs: number): string {
    const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
    return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
