import { useShowToast } from "@/context/toast-context";
import { describeError } from "@/models/user-error";

export type RunAction = (action: () => Promise<unknown>) => void;

/** Returns a function that starts an action and shows its failure in a toast. */
export function useRunAction(): RunAction {
    const showToast = useShowToast();
    return (action) => {
        action().catch((error: unknown) => showToast({ message: describeError(error) }));
    };
}
