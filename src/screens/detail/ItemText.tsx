import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import { KindIcon } from "@/components/item/KindIcon";
import { MaskedText } from "@/components/item/MaskedText";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { isMonospaced, summarizeItem } from "@/models/item-summary";
import { splitTextAtLinks } from "@/models/links";

import { splitIntoChunks } from "@/models/text-chunks";

interface ItemTextProps {
    /** Null while a locked item is masked. */
    text: string | null;
    isLocked: boolean;
    footer: ReactElement;
    onReveal(): void;
}

function TextBlock({
    block,
    isCode,
    isSelectable,
}: {
    block: string;
    isCode: boolean;
    isSelectable: boolean;
}): ReactNode {
    const { system } = useServices();
    const showToast = useShowToast();

    function openLink(url: string): void {
        system.openUrl(url).catch(() => showToast({ message: "No app on this phone can open this link." }));
    }

    return (
        <Text
            variant={isCode ? "codeLarge" : "body"}
            color={isCode ? "foreground" : "secondary"}
            selectable={isSelectable}
        >
            {splitTextAtLinks(block).map(({ text, url }, index) =>
                url !== null ? (
                    <InlineText key={index} role="link" className="text-accent underline" onPress={() => openLink(url)}>
                        {text}
                    </InlineText>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}

/** An item's text above `footer`. A long text is laid out block by block as it scrolls. */
export function ItemText({ text, isLocked, footer, onReveal }: ItemTextProps): ReactNode {
    const summary = summarizeItem({ title: "", text: text ?? "", locked: isLocked });
    const { kind } = summary;
    const isCode = isLocked || isMonospaced(kind);
    const { heading, body } = { heading: null, body: text ?? "" };
    const blocks = splitIntoChunks(body);

    const header = (
        <View className="gap-3.5 px-4 pb-2">
            <View className={`flex-row items-center gap-2.5 ${heading === null && text !== null ? "pb-1.5" : ""}`}>
                <KindIcon kind={kind} />
                <Text variant="small" color="muted" numberOfLines={1} className="flex-1">
                    {summary.title}
                </Text>
            </View>
            {heading !== null && (
                <Text variant="title" selectable>
                    {heading}
                </Text>
            )}
            {text === null && <MaskedText message="This note is locked." onUnlock={onReveal} />}
        </View>
    );

    // The system's own Copy would not mark a secret as sensitive, so a locked item's text is not selectable.
    return (
        <FlashList
            data={blocks}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            renderItem={({ item: block, index }) => {
                const edgeClasses = `${index === 0 ? "rounded-t-lg pt-3.5" : ""} ${index === blocks.length - 1 ? "rounded-b-lg pb-3.5" : ""}`;
                return (
                    <View className={isCode ? `mx-4 bg-card px-3.5 ${edgeClasses}` : "mx-4"}>
                        <TextBlock block={block} isCode={isCode} isSelectable={!isLocked} />
                    </View>
                );
            }}
        />
    );
}
