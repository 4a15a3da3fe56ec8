import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { Suggestion } from "@/hooks/use-suggestions";
import { formatCount } from "@/models/text";

import { Chip } from "./Chip";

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
    return (
        <View className="-mx-4">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                contentContainerClassName="min-h-11 items-center gap-2 px-4"
            >
                {children}
                {suggestions.map(({ name, itemCount }, index) => (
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
