import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";

import type { Item } from "@/models/item";
import { describeKind, summarizeItem } from "@/models/item-summary";

import { useCopy } from "../../hooks/use-copy";
import type { RevealedTexts } from "../../hooks/use-revealed-texts";
import { Button, IconButton } from "../ui/Button";
import { IconTile } from "../ui/Icon";
import { NoteDetails } from "./NoteDetails";
import { NoteText } from "./NoteText";
import { UnlockForm } from "./UnlockForm";

export interface NoteViewHandle {
    /** Focuses the password field of a locked note, and Copy otherwise. */
    focus(): void;
}

interface NoteViewProps {
    ref: Ref<NoteViewHandle>;
    item: Item;
    now: number;
    revealedTexts: RevealedTexts;
    onSelectTag: (tag: string) => void;
    /** Null when the list is visible beside the note. */
    onBack: (() => void) | null;
}

/** The open note and its actions. Copy on a locked note asks for the password, then continues. */
export function NoteView({ ref, item, now, revealedTexts, onSelectTag, onBack }: NoteViewProps): ReactNode {
    const [isCopyPending, setIsCopyPending] = useState(false);
    const { copyStatus, copyText } = useCopy();
    const copyButtonRef = useRef<HTMLButtonElement>(null);
    const passwordRef = useRef<HTMLInputElement>(null);
    useImperativeHandle(ref, () => ({ focus: () => (passwordRef.current ?? copyButtonRef.current)?.focus() }));

    const { cipher } = item;
    const summary = summarizeItem(item);
    const { kind } = summary;
    const text = cipher === null ? item.text : revealedTexts.getText(cipher);
    const isRevealed = cipher !== null && text !== null;

    async function copyNote(): Promise<void> {
        if (text === null) {
            setIsCopyPending(true);
            passwordRef.current?.focus();
        } else {
            await copyText(text);
        }
    }

    async function unlockNote(password: string): Promise<void> {
        const revealedText = await revealedTexts.revealText(cipher ?? "", password);
        setIsCopyPending(false);
        copyButtonRef.current?.focus();
        if (revealedText !== null && isCopyPending) {
            await copyText(revealedText);
        }
    }

    return (
        <>
            <div className="note-toolbar">
                {onBack && <h1 className="visually-hidden">Open note</h1>}
                {onBack && <IconButton icon="back" label="Back to the list" onClick={onBack} />}
                <IconTile name={isRevealed ? "unlocked" : kind} />
                <span className="name">{isRevealed ? "Unlocked" : describeKind(summary)}</span>
                {isRevealed && (
                    <Button icon="locked" onClick={() => revealedTexts.concealText(cipher)}>
                        Lock
                    </Button>
                )}
                <Button
                    ref={copyButtonRef}
                    variant={text === null ? "secondary" : "primary"}
                    icon={copyStatus === "copied" ? "check" : "copy"}
                    onClick={copyNote}
                >
                    <span aria-live="polite">{copyStatus === "copied" ? "Copied" : "Copy"}</span>
                </Button>
            </div>
            {copyStatus === "failed" && (
                <div className="copy-error" role="alert">
                    The browser did not allow copying. Try again, or select the text and copy it.
                </div>
            )}
            <article className="note-content" aria-label="Note text" tabIndex={0}>
                {text === null ? (
                    <UnlockForm
                        submitLabel={isCopyPending ? "Unlock and copy" : "Unlock"}
                        passwordRef={passwordRef}
                        onUnlock={unlockNote}
                    />
                ) : (
                    <NoteText text={text} kind={kind} />
                )}
                <NoteDetails item={item} now={now} onSelectTag={onSelectTag} />
            </article>
        </>
    );
}
