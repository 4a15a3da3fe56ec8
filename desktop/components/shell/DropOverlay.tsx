import { useState, type ReactNode } from "react";

import type { PickedFile } from "@/services/file-system";

import { useDocumentEvent } from "../../hooks/use-document-event";
import { isWorkspaceCovered } from "../../hooks/use-shortcuts";
import { wrapFile } from "../../services/web-files";
import { EmptyState } from "../ui/EmptyState";

interface DropOverlayProps {
    title: string;
    onDropFile: (file: PickedFile) => void;
}

/** Accepts a file dropped anywhere on the page, and covers the page while one is dragged over it. */
export function DropOverlay({ title, onDropFile }: DropOverlayProps): ReactNode {
    const [isDragging, setIsDragging] = useState(false);

    // Under a dialog the drop is swallowed too: by default, the browser would leave the page for the file.
    useDocumentEvent("dragover", (event) => {
        if (event.dataTransfer?.types.includes("Files")) {
            event.preventDefault();
            setIsDragging(!isWorkspaceCovered());
        }
    });
    useDocumentEvent("drop", (event) => {
        const file = event.dataTransfer?.files[0];
        setIsDragging(false);
        if (file !== undefined) {
            event.preventDefault();
        }
        if (file !== undefined && !isWorkspaceCovered()) {
            onDropFile(wrapFile(file));
        }
    });

    return (
        isDragging && (
            <div className="drop-overlay" onDragLeave={() => setIsDragging(false)}>
                <EmptyState icon="import" title={title} message="One file at a time. It stays on this computer." />
            </div>
        )
    );
}
