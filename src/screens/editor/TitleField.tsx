import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { PlainTextInput } from "@/components/controls/PlainTextInput";
import { FirstLineOffer } from "@/components/lock/FirstLineOffer";
import { Text, TEXT_STYLES } from "@/components/ui/Text";
import type { Editor } from "@/hooks/use-editor";
import { splitFirstLine, TITLE_HINT } from "@/models/title";
import { CHROME_FONT_SCALE } from "@/styles/typography";

/** The visible title of a locked item. It offers the first line, but never takes it unasked. */
export function TitleField({ editor }: { editor: Editor }): ReactNode {
    const { draft, errors, updateDraft } = editor;
    const offer = draft.title === "" ? splitFirstLine(draft.text) : null;

    return (
        <ScrollView
            className="mx-4 mb-2 max-h-1/2 grow-0 border-b border-border"
            contentContainerClassName="px-1 pb-2"
            keyboardShouldPersistTaps="always"
        >
            <PlainTextInput
                aria-label="Title"
                placeholder="Title (optional)"
                returnKeyType="done"
                style={TEXT_STYLES.headerFitted}
                className="min-h-11 p-0"
                value={draft.title}
                onChangeText={(title) => updateDraft({ title })}
            />
            <Text
                variant="meta"
                color={errors.title === null ? "muted" : "error"}
                maxFontSizeMultiplier={CHROME_FONT_SCALE}
            >
                {errors.title ?? TITLE_HINT}
            </Text>
            {offer !== null && <FirstLineOffer firstLine={offer.title} onAccept={() => updateDraft(offer)} />}
        </ScrollView>
    );
}
