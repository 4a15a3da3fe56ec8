import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { checkAndroidProject } from "./android";
import { checkBundles, exportBundles } from "./bundles";
import { checkIosProject } from "./ios";
import { generateNativeProjects } from "./project";

async function checkNativeBuilds(): Promise<void> {
    const { values } = parseArgs({ options: { "skip-bundles": { type: "boolean" } } });
    const temporaryDirectory = mkdtempSync(join(tmpdir(), "tagleaf-native-"));
    try {
        const projectDirectory = join(temporaryDirectory, "project");
        generateNativeProjects(projectDirectory);
        await checkAndroidProject(projectDirectory);
        await checkIosProject(projectDirectory);

        if (!values["skip-bundles"]) {
            const exportDirectory = join(temporaryDirectory, "export");
            exportBundles(exportDirectory);
            await checkBundles(exportDirectory);
        }
    } finally {
        rmSync(temporaryDirectory, { recursive: true });
    }
}

void checkNativeBuilds();
