import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { Plugin } from "esbuild";

import { writeFileIfChanged } from "./write-file";

const CACHE_DIRECTORY = join(__dirname, "../dist/cache");
const COMPILER_VERSION: string = require("babel-plugin-react-compiler/package.json").version;

/** Components and hooks: `.tsx` files, and the files of the context and hooks directories. */
const REACT_FILE_PATTERN = /\.tsx$|[\\/](src|desktop)[\\/](context|hooks)[\\/].*\.ts$/;

async function compileSource(source: string, path: string): Promise<string> {
    // Loading Babel takes longer than a whole build from the cache.
    const { transformAsync } = await import("@babel/core");
    const result = await transformAsync(source, {
        filename: path,
        configFile: false,
        parserOpts: { plugins: path.endsWith(".tsx") ? ["typescript", "jsx"] : ["typescript"] },
        plugins: [require.resolve("babel-plugin-react-compiler")],
    });
    return result?.code ?? source;
}

async function readCompiledFile(path: string): Promise<string> {
    const source = readFileSync(path, "utf8");
    const cachePath = join(CACHE_DIRECTORY, createHash("sha256").update(COMPILER_VERSION).update(source).digest("hex"));
    if (!existsSync(cachePath)) {
        writeFileIfChanged(cachePath, await compileSource(source, path));
    }
    return readFileSync(cachePath, "utf8");
}

/** Runs React Compiler as Metro does for the phone, because the shared hooks rely on its memoization. */
export const reactCompilerPlugin: Plugin = {
    name: "react-compiler",
    setup(build) {
        build.onLoad({ filter: REACT_FILE_PATTERN }, async ({ path }) => ({
            contents: await readCompiledFile(path),
            loader: path.endsWith(".tsx") ? "tsx" : "ts",
        }));
    },
};
