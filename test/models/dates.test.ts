import { formatCountdown } from "@/models/dates";

test("a countdown rounds up and stops at zero", () => {
    expect([900_000, 59_001, 1, -5].map(formatCountdown)).toEqual(["15:00", "1:00", "0:01", "0:00"]);
});
