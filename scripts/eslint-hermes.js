/**
 * Refuses what Node, Chromium or TypeScript's types accept but the phone's engine lacks: Hermes 250829098.0.17
 * (React Native 0.86) with the polyfills of React Native and Expo.
 */
const message = "Hermes does not implement this.";

const MISSING_GLOBALS = [
    "AsyncDisposableStack",
    "Atomics",
    "Buffer",
    "CompressionStream",
    "DecompressionStream",
    "DisposableStack",
    "FinalizationRegistry",
    "Float16Array",
    "Iterator",
    "SharedArrayBuffer",
    "Temporal",
    "WebAssembly",
    "crypto",
];

const MISSING_STATIC_MEMBERS = {
    Array: ["fromAsync"],
    JSON: ["isRawJSON", "rawJSON"],
    Map: ["groupBy"],
    Math: ["f16round", "sumPrecise"],
    Object: ["groupBy"],
    RegExp: ["escape"],
    Symbol: ["asyncDispose", "dispose"],
    Uint8Array: ["fromBase64", "fromHex"],
};

const MISSING_METHODS = [
    "getFloat16",
    "getOrInsert",
    "getOrInsertComputed",
    "setFloat16",
    "setFromBase64",
    "setFromHex",
    "toBase64",
    "toHex",
    "toSorted",
    "transferToFixedLength",
];

const AVAILABLE_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

const ITERATOR_SOURCE = [
    "CallExpression[callee.property.name=/^(entries|keys|values)$/][arguments.length=0]",
    "CallExpression[callee.property.name='matchAll']",
].join(", ");

const RESTRICTED_SYNTAX = [
    {
        selector: `MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > :matches(${ITERATOR_SOURCE}).object`,
        message: "Hermes has no iterator helpers. Convert the iterator with Array.from first.",
    },
    { selector: "Literal[regex.flags=/v/]", message: "Hermes has no v flag. Use the u flag." },
    {
        selector: "Literal[regex.pattern=/\\(\\?[ims-]+:/]",
        message: "Hermes has no inline regular expression modifiers.",
    },
    {
        selector: "NewExpression[callee.name='TextDecoder'] > Literal:first-child:not([value=/^utf-?8$/i])",
        message: "Expo's TextDecoder decodes only UTF-8.",
    },
];

module.exports = {
    files: ["index.ts", "src/**", "modules/**"],
    rules: {
        "no-restricted-globals": ["error", ...MISSING_GLOBALS.map((name) => ({ name, message }))],
        "no-restricted-properties": [
            "error",
            { object: "Intl", allowProperties: AVAILABLE_INTL_MEMBERS, message },
            ...MISSING_METHODS.map((property) => ({ property, message })),
            ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
                properties.map((property) => ({ object, property, message })),
            ),
        ],
        "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
    },
};
