import type { ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";
import { useOtherPasswordSummary } from "@/hooks/use-other-passwords";
import { formatCount } from "@/models/text";

import { Notice } from "../ui/Notice";

/** Counts the live items under another password, and opens the form that moves them. Renders nothing for none. */
export function OtherPasswordsNotice(): ReactNode {
    const { itemCount } = useOtherPasswordSummary();
    const { openPrompt } = usePromptController();
    if (itemCount === 0) {
        return null;
    }
    return (
        <Notice
            icon="key-outline"
            tone="lock"
            message={`${formatCount(itemCount, "note")} locked with a password set earlier or on another device`}
            action={{ label: "Move", onPress: () => void openPrompt({ type: "unify-passwords" }) }}
        />
    );
}
