import type { ReactNode } from "react";

import { classifyCharacters } from "@/models/character-classes";
import type { ValueBlock } from "@/models/note-blocks";
import { buildQrContent } from "@/models/qr-content";

import { Dialog } from "../ui/Dialog";
import { QrCode } from "../ui/QrCode";

/** A value in numbered characters, for typing it on another device. */
export function LargeTypeDialog({ block, onClose }: { block: ValueBlock; onClose: () => void }): ReactNode {
    return (
        <Dialog title={block.kind === "field" ? block.label : "Large type"} isWide onDismiss={onClose}>
            <ol className="large-type">
                {classifyCharacters(block.value).map(({ text, characterClass }, index) => (
                    <li key={index}>
                        <code data-class={characterClass}>{text}</code>
                    </li>
                ))}
            </ol>
        </Dialog>
    );
}

/** The link, Wi-Fi or text of a note as a QR code. */
export function QrDialog({ text, onClose }: { text: string; onClose: () => void }): ReactNode {
    const content = buildQrContent(text);
    if (content === null) {
        return <Dialog title="QR code" message="This note is too long for a code that scans." onDismiss={onClose} />;
    }
    return (
        <Dialog title={content.title} message={content.instruction} onDismiss={onClose}>
            <QrCode content={content.payload} label="QR code" />
        </Dialog>
    );
}
