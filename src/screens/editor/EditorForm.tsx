import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/controls/TextField";
import { MaskedText } from "@/components/item/MaskedText";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useItemActions } from "@/actions/use-item-actions";
import { useLockPrompts } from "@/hooks/use-lock-prompts";
import { useRunAction } from "@/hooks/use-run-action";
import { useSubmission } from "@/hooks/use-submission";
import type { Item } from "@/models/item";
import { findWebLinks, getLinkHost } from "@/models/links";

import { useStackNavigation } from "@/routing/routes";

import { getDraftValidationErrors, getDraftTags, isSameDraft, type Draft } from "./draft";
import { DuplicateLinkNotice } from "./DuplicateLinkNotice";
import { LockToggle } from "./LockToggle";
import { TagsField } from "./TagsField";
import { useDiscardGuard } from "./use-discard-guard";
import { useDraftMask } from "./use-draft-mask";
import { useSaveDraft } from "./use-save-draft";

interface EditorFormProps {
    title: string;
    /** Null for a new item. */
    item: Item | null;
    project: string | null;
    /** What leaving without saving keeps. */
    savedDraft: Draft;
    sharedText: string | undefined;
}

/** The fields of an item, with Cancel and Save. */
export function EditorForm({ title, item, project, savedDraft, sharedText }: EditorFormProps): ReactNode {
    const [draft, setDraft] = useState({ ...savedDraft, text: sharedText ?? savedDraft.text });
    const [hasTriedSaving, setHasTriedSaving] = useState(false);
    const navigation = useStackNavigation();
    const runAction = useRunAction();
    const actions = useItemActions();
    const { ensurePassword } = useLockPrompts();
    const { isMasked, requestAccess } = useDraftMask(item, draft.isLocked);
    const allowClose = useDiscardGuard(!isSameDraft(draft, savedDraft));
    const saveDraft = useSaveDraft(item, project);
    const deferredText = useDeferredValue(draft.text);
    // The text of a secret is not looked up in the database.
    const links = findWebLinks(draft.isLocked || isMasked ? "" : deferredText);
    const link = links[0] ?? null;
    const problems = getDraftValidationErrors(draft, project);

    const saving = useSubmission(async () => {
        setHasTriedSaving(true);
        if (problems.text === null && problems.tags === null && (await requestAccess()) && (await saveDraft(draft))) {
            allowClose();
            navigation.goBack();
        }
    });

    function updateDraft(changes: Partial<Draft>): void {
        setDraft((current) => ({ ...current, ...changes }));
    }

    async function changeLock(isLocked: boolean): Promise<void> {
        if ((!isLocked || (await ensurePassword())) && (await requestAccess())) {
            updateDraft({ isLocked });
        }
    }

    function openDuplicate(itemId: string): void {
        // A draft that is only the saved link holds nothing to lose.
        if (item === null && isSameDraft({ ...draft, text: draft.text.trim() }, { ...savedDraft, text: link ?? "" })) {
            allowClose();
        }
        navigation.replace("Detail", { itemId });
    }

    function closeAfterDelete(): void {
        allowClose();
        navigation.popTo("Tabs");
    }

    // An empty field is an error only after Save, while an exceeded limit shows at once.
    const textError = hasTriedSaving || draft.text.trim() !== "" ? problems.text : null;
    const tagsError = hasTriedSaving || getDraftTags(draft, project).length > 0 ? problems.tags : null;

    return (
        <Screen
            title={title}
            leading={<TextButton label="Cancel" isInHeader onPress={() => navigation.goBack()} />}
            trailing={
                <TextButton label="Save" isInHeader isStrong disabled={saving.isPending} onPress={saving.submit} />
            }
        >
            {saving.error !== null && (
                <View className="px-4 pb-3">
                    <Notice icon="warning-outline" tone="error" message={`Not saved. ${saving.error}`} />
                </View>
            )}
            <ScrollContent>
                {isMasked ? (
                    <MaskedText
                        message="Your draft is safe, and hidden until you unlock it."
                        onUnlock={() => runAction(requestAccess)}
                    />
                ) : (
                    <TextField
                        aria-label="Text"
                        placeholder="A link, note, path, command or password"
                        multiline
                        textAlignVertical="top"
                        autoFocus={item === null && sharedText === undefined}
                        className="max-h-80 min-h-46"
                        value={draft.text}
                        error={textError}
                        onChangeText={(text) => updateDraft({ text })}
                    />
                )}
                <DuplicateLinkNotice links={links} item={item} onOpen={openDuplicate} />
                <TagsField
                    tags={draft.tags}
                    typedTag={draft.typedTag}
                    linkHost={link === null ? null : getLinkHost(link)}
                    autoFocus={sharedText !== undefined}
                    error={tagsError}
                    onChange={updateDraft}
                />
                <LockToggle isLocked={draft.isLocked} onChange={(isLocked) => runAction(() => changeLock(isLocked))} />
                {item !== null && (
                    <Button
                        label="Delete"
                        icon="trash-outline"
                        variant="destructive"
                        className="mt-3"
                        onPress={() => actions.deleteItems([item.id], closeAfterDelete)}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}
