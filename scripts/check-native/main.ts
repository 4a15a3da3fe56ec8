import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test, type TestContext } from "node:test";
import { parseArgs } from "node:util";

import { checkAndroidProject } from "./android";
import { checkBundles, exportBundles } from "./bundles";
import { checkIosProject } from "./ios";
import { generateNativeProjects } from "./project";

const { values: options } = parseArgs({ options: { "skip-bundles": { type: "boolean", default: false } } });

/** Creates a directory that is deleted when the test of `context` ends. */
function createTemporaryDirectory(context: TestContext): string {
    const directory = mkdtempSync(join(tmpdir(), "tagleaf-native-"));
    context.after(() => rmSync(directory, { recursive: true }));
    return directory;
}

void test("generated native projects", async (context) => {
    const directory = createTemporaryDirectory(context);
    generateNativeProjects(directory);
    await checkAndroidProject(context, directory);
    await checkIosProject(context, directory);
});

void test("phone bundles", { skip: options["skip-bundles"] }, async (context) => {
    const directory = createTemporaryDirectory(context);
    exportBundles(directory);
    await checkBundles(context, directory);
});
