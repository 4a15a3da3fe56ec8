import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PresentationScreen, type Presentation } from "@/components/note/PresentationScreen";
import { Text } from "@/components/ui/Text";
import { CHARACTER_CLASS_COLORS, classifyCharacters, type ClassifiedCharacter } from "@/models/character-classes";
import { findLargeTypeBlock } from "@/models/note-blocks";
import type { StackScreenProps } from "@/routing/routes";
import { CHROME_FONT_SCALE } from "@/styles/typography";

/** The width of a character's card and its gap, at the default text size. */
const MIN_CELL_WIDTH = 70;

const LEGEND = [
    { label: "Letters", color: CHARACTER_CLASS_COLORS.letter },
    { label: "Digits", color: CHARACTER_CLASS_COLORS.digit },
    { label: "Symbols", color: CHARACTER_CLASS_COLORS.symbol },
];

function describeCharacter({ text }: ClassifiedCharacter): string {
    if (text.trim() === "") {
        return "space";
    }
    return text === text.toLowerCase() ? text : `capital ${text}`;
}

function CharacterCard({ character, position }: { character: ClassifiedCharacter; position: number }): ReactNode {
    const isSpace = character.text.trim() === "";
    return (
        <View
            accessible
            role="img"
            aria-label={`${position}: ${describeCharacter(character)}`}
            className="items-center rounded-lg bg-card pt-2 pb-1.5"
        >
            <Text
                variant="codeDisplay"
                color={CHARACTER_CLASS_COLORS[character.characterClass]}
                maxFontSizeMultiplier={CHROME_FONT_SCALE}
            >
                {isSpace ? " " : character.text}
            </Text>
            <Text variant="labelPlain" color="muted" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
                {isSpace ? "space" : position}
            </Text>
        </View>
    );
}

function CharacterGrid({ value }: { value: string }): ReactNode {
    const columnCount = Math.floor((useWindowDimensions().width - 24) / MIN_CELL_WIDTH);
    // Rounded down, so that rounding in the layout never wraps the last card of a row.
    const cellStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` } as const;
    return (
        <View className="gap-4">
            <View className="-mx-1 flex-row flex-wrap" style={{ direction: "ltr" }}>
                {classifyCharacters(value).map((character, index) => (
                    <View key={index} className="p-1" style={cellStyle}>
                        <CharacterCard character={character} position={index + 1} />
                    </View>
                ))}
            </View>
            <View className="flex-row flex-wrap justify-center gap-x-4">
                {LEGEND.map(({ label, color }) => (
                    <Text key={label} variant="meta" color={color}>
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    );
}

/** One value of a note in numbered characters, for typing at a console or a television. */
export function LargeTypeScreen({ route }: StackScreenProps<"LargeType">): ReactNode {
    const { itemId, lineIndex } = route.params;

    function buildPresentation(text: string, isLocked: boolean): Presentation | null {
        const block = findLargeTypeBlock(text, isLocked, lineIndex);
        if (block === null) {
            return null;
        }
        return {
            title: block.kind === "field" ? block.label : undefined,
            content: <CharacterGrid value={block.value} />,
        };
    }

    return <PresentationScreen itemId={itemId} title="Large type" buildPresentation={buildPresentation} />;
}
