import type { PropsWithChildren, ReactNode } from "react";

import { describeError } from "@/models/user-error";

import { Button } from "../controls/Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
    title?: string;
    error: unknown;
    onRetry(): void;
}

/** Explains a failed read and offers to repeat it. */
export function ErrorState({
    title = "Could not load this",
    error,
    onRetry,
    children,
}: PropsWithChildren<ErrorStateProps>): ReactNode {
    return (
        <EmptyState icon="warning-outline" tone="error" title={title} message={describeError(error)}>
            <Button label="Try again" icon="refresh" onPress={onRetry} />
            {children}
        </EmptyState>
    );
}
