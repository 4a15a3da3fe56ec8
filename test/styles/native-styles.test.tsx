import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { readdirSync, readFileSync } from "node:fs";
import { StyleSheet } from "react-native";
import { colorScheme } from "react-native-css";
import { View } from "react-native-css/components";

import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/ui/Text";
import { PALETTES } from "@/styles/colors";

import { stylesheet } from "../support/inject-styles";

/** Returns the words of every string literal in a class attribute, or in a constant whose name ends in Class(es). */
function listUsedClasses() {
    const source = readdirSync("src", { recursive: true })
        .filter((path) => /^(?:components|navigation|screens)\/.*\.tsx?$/.test(path))
        .map((path) => readFileSync(`src/${path}`, "utf8"))
        .join("\n");
    const expressions = source.match(
        /[cC]lassName=(?:"[^"]*"|\{`[^`]*`\}|\{[^}]*\})|(?:[cC]lass(?:es)?|_CLASSES) =[^;]*;|Class: "[^"]*"/g,
    );
    const literals = expressions.flatMap((expression) => [
        ...(expression.replace(/[=!]== "[^"]*"|"[^"]*":/g, "").match(/"[^"]*"/g) ?? []),
        ...(expression.replace(/\$\{[^}]*\}/g, "").match(/`[^`]*`/g) ?? []),
    ]);
    return [...new Set(literals.flatMap((literal) => literal.slice(1, -1).split(/\s+/)))].filter(Boolean);
}

function resolveStyle(className) {
    render(<View testID="probe" className={className} />);
    return StyleSheet.flatten(screen.getByTestId("probe").props.style) ?? {};
}

test("every class in use resolves to native style values", () => {
    const compiledNames = new Set(stylesheet.s.map(([name]) => name));
    const classes = listUsedClasses();

    const unresolvedClasses = classes.filter((name) => {
        const values = Object.values(resolveStyle(name.replace("active:", "")));
        const isResolved =
            values.length > 0 && values.every((value) => /^(?!.*(NaN|undefined|\[object))/.test(String(value)));
        return name.startsWith("active:") ? !compiledNames.has(name) : !isResolved;
    });

    expect(classes.length).toBeGreaterThan(100);
    expect(unresolvedClasses).toEqual([]);
});

test("sizes resolve in points", () => {
    expect(resolveStyle("min-h-11 rounded-lg px-4")).toEqual({ minHeight: 44, borderRadius: 12, paddingInline: 16 });
});

test("text combines its type style with its color class", () => {
    render(<Text variant="title">Title</Text>);

    expect(screen.getByText("Title")).toHaveStyle({
        fontFamily: "Inter-Bold",
        fontSize: 22,
        lineHeight: 28,
        color: PALETTES.light.foreground,
    });
});

test("live text reaches the platform as a live region", () => {
    render(<Text aria-live="polite">3 notes</Text>);

    expect(screen.getByText("3 notes")).toHaveProp("accessibilityLiveRegion", "polite");
});

test.each(["light", "dark"])("a color follows the %s scheme", (scheme) => {
    render(<View testID="card" className="bg-card" />);

    act(() => colorScheme.set(scheme));

    expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: PALETTES[scheme].card });
});

test("a control dims while it is pressed", () => {
    render(<Touchable testID="control" onPress={jest.fn()} />);

    fireEvent(screen.getByTestId("control"), "pressIn");

    expect(StyleSheet.flatten(screen.getByTestId("control").props.style).opacity).toBeCloseTo(0.6);
});
