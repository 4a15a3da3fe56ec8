import type { ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";
import { useOtherPasswordSummary } from "@/hooks/use-other-passwords";
import { useSetting } from "@/hooks/use-setting";
import { describeOtherCiphers } from "@/lock/prompt-texts";

import { Row } from "../controls/Row";
import { RowGroup } from "../ui/RowGroup";

/** The Lock group of Settings. */
export function LockSettings(): ReactNode {
    const { openPrompt } = usePromptController();
    const verifier = useSetting("lockVerifier");
    const summary = useOtherPasswordSummary();

    return (
        <RowGroup label="Lock">
            <Row
                icon="lock-closed-outline"
                label="Lock password"
                value={verifier === null ? "Not set" : verifier && "Set"}
                onPress={() => void openPrompt({ type: "password", mode: verifier === null ? "set" : "change" })}
            />
            {summary.itemCount + summary.copyCount > 0 && (
                <Row
                    icon="key-outline"
                    label="Notes under another password"
                    description={describeOtherCiphers(summary)}
                    onPress={() => void openPrompt({ type: "unify-passwords" })}
                />
            )}
        </RowGroup>
    );
}
