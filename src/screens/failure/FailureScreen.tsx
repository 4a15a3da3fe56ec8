import type { ReactNode } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { Text } from "@/components/ui/Text";

import { StartupFrame } from "./StartupFrame";

interface FailureScreenProps {
    title: string;
    error: unknown;
    onRetry(): void;
}

/** Replaces the whole app when the database cannot be opened or a render fails. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
    return (
        <StartupFrame>
            <ErrorState {...props}>
                <Text variant="meta" color="muted" className="max-w-64 pt-3 text-center">
                    Your saved notes have not been changed. Do not uninstall Tagleaf: that would delete them.
                </Text>
            </ErrorState>
        </StartupFrame>
    );
}
