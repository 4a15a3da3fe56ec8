import { expect, test as baseTest } from "@playwright/test";

/** Playwright's `test`, which also fails when any of its pages has an uncaught error or rejection. */
export const test = baseTest.extend({
    context: async ({ context }, runTest) => {
        const errors = [];
        context.on("weberror", (webError) => errors.push(webError.error().stack));
        await runTest(context);
        expect(errors).toEqual([]);
    },
});
