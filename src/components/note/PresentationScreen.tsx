import { useEffect, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { useLockState } from "@/context/lock-context";
import { useServices } from "@/context/services-context";
import { useItem } from "@/hooks/use-item";
import { getVisibleText } from "@/lock/lock-session";
import { useStackNavigation } from "@/routing/routes";

import { Button } from "../controls/Button";
import { TextButton } from "../controls/TextButton";
import { ItemUnavailable } from "../item/ItemUnavailable";
import { MaskedText } from "../item/MaskedText";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

/** One view of a note's text. */
export interface Presentation {
    /** Replaces the screen's title. */
    title?: string;
    content: ReactNode;
}

interface PresentationScreenProps {
    itemId: string;
    title: string;
    /** Returns null when `text` no longer has what the screen was opened for. */
    buildPresentation(text: string, isLocked: boolean): Presentation | null;
}

/**
 * Shows part of a note to be read from a distance. The screen stays awake, and is protected like revealed text. It
 * reads the text by `itemId`, so no secret passes through navigation state.
 */
export function PresentationScreen({ itemId, title, buildPresentation }: PresentationScreenProps): ReactNode {
    const { system } = useServices();
    const navigation = useStackNavigation();
    const actions = useItemActions();
    const lockState = useLockState();
    const query = useItem(itemId);
    useScreenProtection(true);
    useEffect(() => system.keepScreenAwake(), [system]);

    const item = query.data;
    if (!item) {
        return <ItemUnavailable title={title} query={query} />;
    }
    const text = getVisibleText(lockState, item);
    const presentation: Presentation | null =
        text === null
            ? { content: <MaskedText message="This note is locked." onUnlock={() => actions.revealItem(item)} /> }
            : buildPresentation(text, item.locked);

    return (
        <Screen
            title={presentation?.title ?? title}
            leading={<TextButton label="Done" isInHeader onPress={() => navigation.goBack()} />}
        >
            {presentation === null ? (
                <EmptyState
                    icon="create-outline"
                    title="This note has changed"
                    message="Open it again to see its new text."
                >
                    <Button label="Back to the note" onPress={() => navigation.goBack()} />
                </EmptyState>
            ) : (
                <ScrollView contentContainerClassName="grow justify-center px-4 pt-2 pb-16">
                    {presentation.content}
                </ScrollView>
            )}
        </Screen>
    );
}
