import type { ReactNode } from "react";

/** The keyboard shortcuts, under the list. */
export function KeyHints({ hasQuery }: { hasQuery: boolean }): ReactNode {
    return (
        <div className="key-hints">
            <span>
                <kbd>↑</kbd>
                <kbd>↓</kbd> Move
            </span>
            {hasQuery && (
                <span>
                    <kbd>→</kbd> Tags
                </span>
            )}
            <span>
                <kbd>Enter</kbd> Open
            </span>
            <span>
                <kbd>Esc</kbd> Back
            </span>
        </div>
    );
}
