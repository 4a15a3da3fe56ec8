import type { PropsWithChildren, ReactNode } from "react";

import type { Store } from "@/storage/store";

import { BackupProvider } from "./backup-context";
import { CurrentListProvider } from "./current-list-context";
import { LockProvider } from "./lock-context";
import { ProgressProvider } from "./progress-context";
import { StoreProvider } from "./store-context";
import { ToastProvider } from "./toast-context";
import { TodayProvider } from "./today-context";

/** Provides what the data hooks need, on the phone and on the desktop. */
export function CoreProviders({ store, children }: PropsWithChildren<{ store: Store }>): ReactNode {
    return (
        <TodayProvider>
            <ToastProvider>
                <StoreProvider store={store}>
                    <LockProvider>
                        <ProgressProvider>
                            <BackupProvider>
                                <CurrentListProvider>{children}</CurrentListProvider>
                            </BackupProvider>
                        </ProgressProvider>
                    </LockProvider>
                </StoreProvider>
            </ToastProvider>
        </TodayProvider>
    );
}
