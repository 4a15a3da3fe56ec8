import { useEffect, useRef, useState, type RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { continueChecklist, type TextEdit, type TextSelection } from "@/models/text-editing";

export interface TextInputControl {
    inputRef: RefObject<TextInput | null>;
    inputProps: Pick<TextInputProps, "value" | "selection" | "onChangeText" | "onSelectionChange">;
    /** Changes the text at the current selection, and gives the input the focus. */
    editText(buildEdit: (text: string, selection: TextSelection) => TextEdit): void;
}

/** Connects `text` to the editor's input. It tracks the selection, for the toolbar and for Enter in a checklist. */
export function useTextInput(text: string, onChangeText: (text: string) => void): TextInputControl {
    const inputRef = useRef<TextInput>(null);
    // Null until the input reports one, and the end of the text stands in for it.
    const selectionRef = useRef<TextSelection | null>(null);
    // The selection is controlled for one frame only. A permanently controlled one lags behind fast typing.
    const [movedSelection, setMovedSelection] = useState<TextSelection>();
    const isMovingRef = useRef(false);

    useEffect(() => {
        if (movedSelection === undefined) {
            return undefined;
        }
        const frame = requestAnimationFrame(() => {
            isMovingRef.current = false;
            setMovedSelection(undefined);
        });
        return () => cancelAnimationFrame(frame);
    }, [movedSelection]);

    function getSelection(): TextSelection {
        const selection = selectionRef.current;
        return selection !== null && selection.end <= text.length
            ? selection
            : { start: text.length, end: text.length };
    }

    function applyEdit(edit: TextEdit): void {
        const selection = { start: edit.caret, end: edit.caret };
        selectionRef.current = selection;
        isMovingRef.current = true;
        setMovedSelection(selection);
        onChangeText(edit.text);
    }

    return {
        inputRef,
        inputProps: {
            value: text,
            selection: movedSelection,
            // Both platforms report a change before the selection that follows it.
            onChangeText(typedText) {
                const edit = continueChecklist(text, typedText, getSelection().end);
                if (edit === null) {
                    onChangeText(typedText);
                } else {
                    applyEdit(edit);
                }
            },
            onSelectionChange({ nativeEvent }) {
                if (!isMovingRef.current) {
                    selectionRef.current = nativeEvent.selection;
                }
            },
        },
        editText(buildEdit) {
            applyEdit(buildEdit(text, getSelection()));
            inputRef.current?.focus();
        },
    };
}
