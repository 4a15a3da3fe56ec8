import { readFileSync } from "node:fs";

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** Only colors differ in the dark theme. */
export const DARK_AXE_OPTIONS = { runOnly: ["color-contrast"] };

/** Loads axe-core into `page`. */
export async function injectAxe(page) {
    await page.evaluate(AXE_SOURCE);
}

/** Runs the injected axe-core with `options`, and describes each element that breaks a rule. */
export function listViolations(page, options = {}) {
    return page.evaluate(async (runOptions) => {
        const { violations } = await window.axe.run({ ...runOptions, resultTypes: ["violations"] });
        return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    }, options);
}
