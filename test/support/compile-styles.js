const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

const ROOT = path.resolve(__dirname, "../..");

/** Compiles global.css as Metro does for a phone, once per run, into .expo/test-styles.json. */
module.exports = async function compileStyles() {
    const from = path.join(ROOT, "global.css");
    const { css } = await postcss([tailwind()]).process(readFileSync(from, "utf8"), { from });

    mkdirSync(path.join(ROOT, ".expo"), { recursive: true });

    writeFileSync(path.join(ROOT, ".expo/test-styles.json"), JSON.stringify(compile(css).stylesheet()));
};
