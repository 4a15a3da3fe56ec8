import type { ReactNode } from "react";
import { Text as InlineText } from "react-native";

import { CHARACTER_CLASS_COLORS, classifyCharacters } from "@/models/character-classes";

import { Text, TEXT_COLOR_CLASSES } from "../ui/Text";

/** A password or code in the monospaced font, with letters, digits and symbols in different colors. */
export function ClassifiedText({ value, className }: { value: string; className?: string }): ReactNode {
    return (
        <Text variant="codeLarge" className={className}>
            {classifyCharacters(value).map(({ text, characterClass }, index) => (
                <InlineText key={index} className={TEXT_COLOR_CLASSES[CHARACTER_CLASS_COLORS[characterClass]]}>
                    {text}
                </InlineText>
            ))}
        </Text>
    );
}
