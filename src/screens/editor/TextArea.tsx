import { useEffect, useRef, type ReactNode } from "react";

import { PlainTextInput } from "@/components/controls/PlainTextInput";

import type { TextInputControl } from "./use-text-input";

interface TextAreaProps extends Pick<TextInputControl, "inputRef" | "inputProps"> {
    isProse: boolean;
    autoFocus: boolean;
    onFocus(): void;
}

/** The item's text, which fills the room that the other fields leave. */
export function TextArea({ inputRef, inputProps, isProse, autoFocus, onFocus }: TextAreaProps): ReactNode {
    const appliedIsProseRef = useRef(isProse);
    useEffect(() => {
        // An open keyboard keeps its former correction settings until the input takes the focus again.
        const input = inputRef.current;
        if (appliedIsProseRef.current !== isProse && input?.isFocused()) {
            input.blur();
            input.focus();
        }
        appliedIsProseRef.current = isProse;
    }, [isProse, inputRef]);

    return (
        <PlainTextInput
            ref={inputRef}
            aria-label="Text"
            placeholder="A link, note, path, command or password"
            multiline
            textAlignVertical="top"
            isProse={isProse}
            autoFocus={autoFocus}
            className="min-h-11 flex-1 pt-2 pr-5 pb-2 pl-5"
            onFocus={onFocus}
            {...inputProps}
        />
    );
}
