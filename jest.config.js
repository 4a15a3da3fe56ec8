const ES_MODULE_PACKAGES = "unicode-case-folding|htmlparser2|entities|dom[a-z-]+|@noble";

/** Logic below the React line, on plain Node. */
const logicProject = {
    displayName: "logic",
    testEnvironment: "node",
    testMatch: ["<rootDir>/test/**/*.test.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
        "\\.m?[jt]s$": [
            "babel-jest",
            {
                configFile: false,
                presets: ["@babel/preset-typescript"],
                plugins: ["@babel/plugin-transform-export-namespace-from", "@babel/plugin-transform-modules-commonjs"],
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

/** The screens as a phone runs them: with React Compiler, and with styles compiled for native. */
function buildPhoneProject(platform, testMatch) {
    const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
    const overrides = [{ include: `${__dirname}/src`, presets: ["nativewind/babel"] }];
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch,
        resolver: "react-native-worklets/jest/resolver",
        globalSetup: "<rootDir>/test/support/compile-styles.js",
        setupFiles: ["react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["<rootDir>/test/support/phone-setup.ts"],
        moduleNameMapper: { "/global\\.css$": "<rootDir>/test/support/inject-styles.ts" },
        transform: {
            // As in Metro, React Compiler skips the libraries.
            "/node_modules/.+\\.m?[jt]sx?$": ["babel-jest", { caller: { ...caller, isNodeModule: true } }],
            "\\.[jt]sx?$": ["babel-jest", { caller, overrides }],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify|nativewind|react-error-boundary|standard-navigation|yaml|${ES_MODULE_PACKAGES})`,
            "/node_modules/@react-native/babel-preset/",
        ],
    };
}

const iosProject = buildPhoneProject("ios", ["<rootDir>/test/**/*.test.tsx"]);

/** The acceptance checks, and the tests of what differs on Android. The other screen tests would only repeat iOS. */
const androidProject = buildPhoneProject("android", [
    "<rootDir>/test/{acceptance,native,styles}/*.test.tsx",
    "<rootDir>/test/screens/{app,due-and-timeline,selection}.test.tsx",
]);

module.exports = {
    projects: [logicProject, iosProject, androidProject],
    testSequencer: "<rootDir>/test/support/sequencer.js",
    testTimeout: 120_000,
    workerIdleMemoryLimit: "2GB",
};
