import type { ReactNode } from "react";

import { useLockSession } from "@/context/lock-context";
import type { Item } from "@/models/item";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Notice } from "../ui/Rows";
import { NoteBody, type BlockHandlers } from "./NoteBody";

interface NoteTextProps extends BlockHandlers {
    item: Item;
    /** Null while the note is locked and not revealed. */
    text: string | null;
    onReveal: () => void;
}

/** The title and text of a note, or the offer to unlock it. */
export function NoteText({ item, text, onReveal, ...handlers }: NoteTextProps): ReactNode {
    const session = useLockSession();
    const title = item.title !== "" && <h2 dir="auto">{item.title}</h2>;
    if (text === null) {
        return (
            <>
                {title}
                <EmptyState
                    icon="locked"
                    tone="lock"
                    title="This note is locked"
                    message="It shows after your password."
                >
                    <Button variant="primary" shortcut="toggleReveal" onClick={onReveal}>
                        Unlock
                    </Button>
                </EmptyState>
            </>
        );
    }
    return (
        <>
            {title}
            <NoteBody text={text} isLocked={item.locked} {...handlers} />
            {item.locked && (
                <Notice icon="show" tone="lock" message="Shown until you leave this tab">
                    <Button variant="plain" onClick={session.hideRevealedTexts}>
                        Hide
                    </Button>
                </Notice>
            )}
        </>
    );
}
