const ALIASES = { "^@/(.*)$": "<rootDir>/src/$1" };

/** Logic below the React line, on plain Node. */
const logicProject = {
    displayName: "logic",
    testEnvironment: "node",
    testMatch: ["<rootDir>/test/**/*.test.ts"],
    moduleNameMapper: ALIASES,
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
    transformIgnorePatterns: ["/node_modules/(?!(unicode-case-folding|htmlparser2|entities|dom[a-z-]+|@noble)/)"],
};

module.exports = { projects: [logicProject], testTimeout: 60_000 };
