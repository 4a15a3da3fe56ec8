import { useState, type ReactNode } from "react";

import { useDocumentEvent } from "../../hooks/use-document-event";
import { EmptyState } from "../ui/EmptyState";

/** Accepts a file dropped anywhere on the page, and covers the page while one is dragged over it. */
export function DropOverlay({ onDropFile }: { onDropFile: (file: File) => void }): ReactNode {
    const [isDragging, setIsDragging] = useState(false);

    useDocumentEvent("dragover", (event) => {
        if (event.dataTransfer?.types.includes("Files")) {
            event.preventDefault();
            setIsDragging(true);
        }
    });
    useDocumentEvent("drop", (event) => {
        const file = event.dataTransfer?.files[0];
        setIsDragging(false);
        if (file !== undefined) {
            event.preventDefault();
            onDropFile(file);
        }
    });

    return (
        isDragging && (
            <div className="drop-overlay" onDragLeave={() => setIsDragging(false)}>
                <EmptyState icon="file" title="Drop to open" message="The file stays on this computer." />
            </div>
        )
    );
}
