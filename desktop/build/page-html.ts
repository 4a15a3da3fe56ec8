import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { build } from "esbuild";

import { EMPTY_EXPORT_ELEMENT } from "../../src/export/desktop-page";
import { buildFontCss } from "./fonts";
import { buildIconCss } from "./icons";
import { reactCompilerPlugin } from "./react-compiler";
import { buildTokenCss } from "./tokens";

const PROJECT_DIRECTORY = join(__dirname, "../..");

async function bundleFile(entryPath: string): Promise<string> {
    const { outputFiles } = await build({
        absWorkingDir: PROJECT_DIRECTORY,
        entryPoints: [entryPath],
        bundle: true,
        minify: true,
        write: false,
        format: "esm",
        jsx: "automatic",
        target: ["chrome120", "firefox125", "safari17"],
        loader: { ".svg": "dataurl", ".wasm": "binary" },
        plugins: [reactCompilerPlugin],
    });
    return outputFiles.map((file) => file.text).join("");
}

function buildHashSource(content: string): string {
    return `'sha256-${createHash("sha256").update(content).digest("base64")}'`;
}

interface PageOptions {
    entryPath: string;
    /** The Content-Security-Policy's `connect-src`. */
    connectSource: string;
    trailingHtml: string;
}

async function buildHtml({ entryPath, connectSource, trailingHtml }: PageOptions): Promise<string> {
    // esbuild escapes "</script" but not "<!--", which also changes where an HTML parser ends the element.
    const script = (await bundleFile(entryPath)).replaceAll("<!--", "\\x3C!--");
    const style = buildFontCss() + buildTokenCss() + buildIconCss() + (await bundleFile("desktop/styles/index.css"));
    const icon = readFileSync(join(PROJECT_DIRECTORY, "assets/icon.svg"), "base64");
    const policy = [
        "default-src 'none'",
        `script-src ${buildHashSource(script)} 'wasm-unsafe-eval'`,
        `connect-src ${connectSource}`,
        `style-src ${buildHashSource(style)}`,
        "font-src data:",
        "img-src data:",
        "base-uri 'none'",
        "form-action 'none'",
    ].join("; ");
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tagleaf</title>
<link rel="icon" href="data:image/svg+xml;base64,${icon}">
<style>${style}</style>
<script type="module">${script}</script>
</head>
<body>
<div id="root"></div>
<noscript>This page needs JavaScript to show your notes. Open it in a browser on your computer.</noscript>
${trailingHtml}
</body>
</html>
`;
}

/** Builds the page that the host serves, as one HTML document. It can connect only to the host. */
export function buildAppHtml(): Promise<string> {
    return buildHtml({ entryPath: "desktop/main.tsx", connectSource: "'self'", trailingHtml: "" });
}

/** Builds the read-only page, without notes, as one HTML document. It can connect to nothing. */
export function buildExportPageHtml(): Promise<string> {
    return buildHtml({
        entryPath: "desktop/export-page/main.tsx",
        connectSource: "'none'",
        trailingHtml: EMPTY_EXPORT_ELEMENT,
    });
}
