import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { TextButton } from "@/components/controls/TextButton";
import { MaskedText } from "@/components/item/MaskedText";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useDuplicateLink } from "@/hooks/use-duplicate-link";
import { useEditor } from "@/hooks/use-editor";
import type { EditorSource } from "@/hooks/use-editor-source";
import { useProseTyping } from "@/hooks/use-prose-typing";
import { useRunAction } from "@/hooks/use-run-action";
import { isSameDraft } from "@/models/draft";
import type { Item } from "@/models/item";
import { insertPassword, toggleChecklist } from "@/models/text-editing";
import { useStackNavigation } from "@/routing/routes";

import { EditorNotices } from "./EditorNotices";
import { EditorToolbar } from "./EditorToolbar";
import { GeneratorPanel } from "./GeneratorPanel";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { TagsField } from "./TagsField";
import { TagSuggestions } from "./TagSuggestions";
import { TextArea } from "./TextArea";
import { TitleField } from "./TitleField";
import { useDiscardGuard } from "./use-discard-guard";
import { useSavedItemToast } from "./use-saved-item-toast";
import { useTextInput } from "./use-text-input";

/** Suggestions and duplicate links are looked up in a pause, so that a keystroke starts no query. */
const LOOKUP_DELAY_MS = 250;

interface EditorFormProps {
    title: string;
    source: EditorSource;
    /** Whether the text came from another app, so that only the tags are missing. */
    isShared: boolean;
}

/** The text of an item over the whole screen, with its tags and a toolbar above the keyboard. */
export function EditorForm({ title, source, isShared }: EditorFormProps): ReactNode {
    const { item } = source;
    const navigation = useStackNavigation();
    const runAction = useRunAction();
    const actions = useItemActions();
    const showSavedItemToast = useSavedItemToast(source);
    const [isGenerating, setIsGenerating] = useState(false);
    const [isProseSettingOn, changeProseSetting] = useProseTyping();

    const editor = useEditor(source, async (savedItem) => {
        await showSavedItemToast(savedItem);
        navigation.goBack();
    });
    const { draft, updateDraft, isSecret, isMasked } = editor;
    useDiscardGuard(editor);
    const { inputRef, inputProps, editText } = useTextInput(draft.text, (text) => updateDraft({ text }));
    const publicText = useDebouncedValue(isSecret ? draft.title : draft.text, LOOKUP_DELAY_MS);
    const duplicateId = useDuplicateLink(publicText, item?.id ?? null);
    const isProse = isProseSettingOn && !isSecret;
    useScreenProtection(isSecret);

    function openGenerator(): void {
        Keyboard.dismiss();
        setIsGenerating(true);
    }

    async function insertGeneratedPassword(password: string): Promise<void> {
        if (await editor.changeLock(true)) {
            setIsGenerating(false);
            editText((text, selection) => insertPassword(text, selection, password));
        }
    }

    function openDuplicate(itemId: string): void {
        // A draft that is only the saved link holds nothing to lose.
        const isOnlyLink = !/\s/.test(draft.text.trim()) && isSameDraft({ ...draft, text: "" }, source.savedDraft);
        if (isOnlyLink) {
            editor.closeDraft();
        }
        navigation.replace("Detail", { itemId });
    }

    function deleteItem({ id }: Item): void {
        actions.deleteItems([id], () => {
            editor.closeDraft();
            navigation.popTo("Tabs");
        });
    }

    const controls = isGenerating ? (
        <GeneratorPanel
            onInsert={(password) => runAction(() => insertGeneratedPassword(password))}
            onClose={() => setIsGenerating(false)}
        />
    ) : (
        <>
            <TagSuggestions value={draft} publicText={publicText} onChange={updateDraft} />
            <TagsField
                value={draft}
                autoFocus={isShared}
                onChange={updateDraft}
                onChangeMonth={editor.changeDueMonth}
            />
            <EditorToolbar
                isMasked={isMasked}
                isLocked={draft.isLocked}
                isProse={isProse}
                canUseProse={!isSecret}
                onToggleChecklist={() => editText(toggleChecklist)}
                onOpenGenerator={openGenerator}
                onChangeProse={changeProseSetting}
                onChangeLock={(isLocked) => runAction(() => editor.changeLock(isLocked))}
                onDelete={item === null || source.conflictId !== null ? null : () => deleteItem(item)}
            />
        </>
    );

    return (
        <Screen
            title={title}
            leading={<TextButton label="Cancel" isInHeader onPress={() => navigation.goBack()} />}
            trailing={<TextButton label="Save" isInHeader isStrong disabled={editor.isSaving} onPress={editor.save} />}
            accessory={
                <>
                    {controls}
                    <KeyboardSpacer />
                </>
            }
        >
            {draft.isLocked && !isMasked && <TitleField editor={editor} />}
            {isMasked ? (
                <ScrollContent>
                    <MaskedText
                        message="Your draft is safe, and hidden until you unlock it."
                        onUnlock={() => runAction(editor.requestAccess)}
                    />
                </ScrollContent>
            ) : (
                <TextArea
                    inputRef={inputRef}
                    inputProps={inputProps}
                    isProse={isProse}
                    autoFocus={item === null && !isShared}
                    onFocus={() => setIsGenerating(false)}
                />
            )}
            <EditorNotices
                editor={editor}
                onOpenDuplicate={duplicateId === null ? null : () => openDuplicate(duplicateId)}
            />
        </Screen>
    );
}
