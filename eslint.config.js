const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jsdoc = require("eslint-plugin-jsdoc");
const globals = require("globals");

/** The directories of src/, lowest first. Each may import only those before it. */
const LOGIC_LAYERS = [
    "models",
    "services",
    "storage",
    "lock",
    "bookmarks",
    "export",
    "backup",
    "import",
    "sync",
    "styles",
];
/** React code that the phone and the desktop share. */
const SHARED_REACT_LAYERS = ["context", "hooks"];
const PHONE_LAYERS = ["routing", "actions", "components", "screens", "navigation"];
const LAYERS = [...LOGIC_LAYERS, ...SHARED_REACT_LAYERS, ...PHONE_LAYERS];

/** Refuses, in the directories `layers` of src/ and in `otherFiles`, value imports whose path matches `regex`. */
function restrictImports(layers, regex, message, otherFiles = []) {
    const pattern = { regex, message, allowTypeImports: true };
    return {
        files: [...layers.map((layer) => `src/${layer}/**`), ...otherFiles],
        rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }] },
    };
}

const importZones = [
    ...LAYERS.map((layer, index) => ({
        target: `./src/${layer}`,
        from: "./src",
        except: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
    })),
    { target: "./src/App.tsx", from: "./src/native" },
    { target: "./src/native", from: "./src", except: ["./native", "./services", "./models"] },
    { target: ["./src", "./index.ts", "./desktop", "./scripts"], from: ["./dev", "./test", "./bench"] },
];

module.exports = defineConfig([
    { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"] },
    expoConfig,
    {
        settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
        rules: { curly: ["error", "all"], "import/no-restricted-paths": ["error", { zones: importZones }] },
    },
    {
        files: ["**/*.ts", "**/*.tsx"],
        ignores: ["test/**"],
        plugins: { jsdoc },
        rules: {
            "@typescript-eslint/explicit-module-boundary-types": "error",
            "@typescript-eslint/no-explicit-any": "error",
            // A function that React Compiler skips returns unstable values, which render every list row again.
            "react-hooks/todo": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "jsdoc/require-jsdoc": ["error", { publicOnly: true }],
            "jsdoc/no-types": "error",
        },
    },
    restrictImports(LOGIC_LAYERS, "^(react|expo|@react|@expo)", "Logic runs without React."),
    {
        ...restrictImports(SHARED_REACT_LAYERS, "^(react-native|expo|@react-|@expo)", "The desktop shares this layer."),
        // Only the phone uses it.
        ignores: ["src/context/theme-context.tsx"],
    },
    restrictImports(PHONE_LAYERS, "(^@|\\.\\.)/storage/", "Screens read and write through hooks.", [
        "desktop/components/**",
    ]),
    require("./scripts/eslint-hermes"),
    { files: ["**/*.js"], languageOptions: { globals: globals.node } },
    { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
