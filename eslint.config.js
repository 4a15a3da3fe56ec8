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
const INTERFACE_LAYERS = ["context", "hooks", "routing", "actions", "components", "screens", "navigation"];
const LAYERS = [...LOGIC_LAYERS, ...INTERFACE_LAYERS];

const importZones = [
    ...LAYERS.map((layer, index) => ({
        target: `./src/${layer}`,
        from: "./src",
        except: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
    })),
    { target: "./src/App.tsx", from: "./src/native" },
    { target: "./src/native", from: "./src", except: ["./native", "./services", "./models"] },
    { target: ["./src", "./index.ts", "./desktop"], from: ["./dev", "./test", "./bench"] },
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
    {
        files: LOGIC_LAYERS.map((layer) => `src/${layer}/**`),
        rules: {
            "@typescript-eslint/no-restricted-imports": [
                "error",
                { patterns: [{ regex: "^(react|expo|@react|@expo)", allowTypeImports: true }] },
            ],
        },
    },
    require("./scripts/eslint-hermes"),
    { files: ["**/*.js"], languageOptions: { globals: globals.node } },
    { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
