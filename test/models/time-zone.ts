import { runInThisContext } from "node:vm";

/** Runs the enclosing tests in `timeZone`. Jest gives a test a copy of `process.env`, so this sets the real one. */
export function runInTimeZone(timeZone) {
    const { env } = runInThisContext("process");
    const previousTimeZone = env.TZ;
    beforeAll(() => {
        env.TZ = timeZone;
        expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    });
    afterAll(() => {
        if (previousTimeZone === undefined) {
            delete env.TZ;
        } else {
            env.TZ = previousTimeZone;
        }
    });
}
