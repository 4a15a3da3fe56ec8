import { useRef, type ChangeEvent, type RefObject } from "react";
import { flushSync } from "react-dom";

import { continueChecklist, type TextEdit, type TextSelection } from "@/models/text-editing";

export interface TextArea {
    textAreaRef: RefObject<HTMLTextAreaElement | null>;
    handleChange(event: ChangeEvent<HTMLTextAreaElement>): void;
    /** Applies `buildEdit` at the selection, and puts the caret where it says. */
    editText(buildEdit: (text: string, selection: TextSelection) => TextEdit): void;
}

/** Drives the textarea that shows `text`. Enter continues a checklist. */
export function useTextArea(text: string, onChangeText: (text: string) => void): TextArea {
    const textAreaRef = useRef<HTMLTextAreaElement>(null);

    function applyEdit(edit: TextEdit): void {
        flushSync(() => onChangeText(edit.text));
        textAreaRef.current?.focus();
        textAreaRef.current?.setSelectionRange(edit.caret, edit.caret);
    }

    return {
        textAreaRef,
        handleChange({ target: { value, selectionStart } }) {
            const edit = continueChecklist(text, value, selectionStart - 1);
            if (edit === null) {
                onChangeText(value);
            } else {
                applyEdit(edit);
            }
        },
        editText(buildEdit) {
            const { value = text, selectionStart = 0, selectionEnd = 0 } = textAreaRef.current ?? {};
            applyEdit(buildEdit(value, { start: selectionStart, end: selectionEnd }));
        },
    };
}
