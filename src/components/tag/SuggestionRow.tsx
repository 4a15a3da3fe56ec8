import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { Suggestion } from "@/hooks/use-suggestions";
import { formatCount } from "@/models/text";

import { Chip } from "./Chip";

/** The narrowest chip and its gap, in points. */
const MIN_CHIP_SPACING = 52;

interface SuggestionRowProps {
    suggestions: readonly Suggestion[];
    isOutlined?: boolean;
    onSelect(name: string): void;
}

/** A row of suggested tags that scrolls past its parent's 16 pt padding. `children` come before the tags. */
export function SuggestionRow({
    suggestions,
    isOutlined,
    onSelect,
    children,
}: PropsWithChildren<SuggestionRowProps>): ReactNode {
    const [hasScrolled, setHasScrolled] = useState(false);
    // Most suggestions are replaced by the next keystroke, so those that cannot be in view wait for a scroll.
    const initialChipCount = Math.ceil(useWindowDimensions().width / MIN_CHIP_SPACING);
    const renderedSuggestions = hasScrolled ? suggestions : suggestions.slice(0, initialChipCount);
    return (
        <View className="-mx-4">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                onScroll={() => setHasScrolled(true)}
                scrollEventThrottle={100}
                contentContainerClassName="min-h-11 items-center gap-2 px-4"
            >
                {children}
                {renderedSuggestions.map(({ name, itemCount }, index) => (
                    <Chip
                        key={index}
                        name={name}
                        label={`Suggestion ${name}${itemCount === undefined ? "" : `, ${formatCount(itemCount, "note")}`}`}
                        itemCount={itemCount}
                        isOutlined={isOutlined}
                        onPress={() => onSelect(name)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
