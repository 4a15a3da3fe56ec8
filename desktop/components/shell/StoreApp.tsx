import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { CoreProviders } from "@/context/CoreProviders";
import { useProgressState } from "@/context/progress-context";
import { CoreServicesContext } from "@/context/services-context";
import { useOpenStore } from "@/hooks/use-open-store";
import type { CoreServices } from "@/services/services";

import { DialogOutlet, DialogProvider } from "../../context/dialog-context";
import { NavigationProvider } from "../../context/navigation-context";
import { LockPrompts } from "../lock/LockPrompts";
import { FailureScreen, StartupScreen } from "../start/StartupScreen";
import { ProgressDialog } from "./ProgressDialog";
import { ToastView } from "./ToastView";

function RenderFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
    return <FailureScreen title="Tagleaf ran into a problem" error={error} onRetry={resetErrorBoundary} />;
}

function LongTaskDialog(): ReactNode {
    return <ProgressDialog progress={useProgressState().progress} />;
}

function OpenedStore({ children }: PropsWithChildren): ReactNode {
    const opening = useOpenStore();
    if (opening.status !== "open") {
        return <StartupScreen opening={opening} />;
    }
    return (
        <ErrorBoundary FallbackComponent={RenderFailure}>
            <CoreProviders store={opening.store}>
                <NavigationProvider>
                    <DialogProvider>
                        {children}
                        <DialogOutlet />
                        <LockPrompts />
                        <LongTaskDialog />
                        <ToastView />
                    </DialogProvider>
                </NavigationProvider>
            </CoreProviders>
        </ErrorBoundary>
    );
}

/** Opens the store of `services`, then renders `children` with every provider and overlay. */
export function StoreApp({ services, children }: PropsWithChildren<{ services: CoreServices }>): ReactNode {
    return (
        <CoreServicesContext value={services}>
            <OpenedStore>{children}</OpenedStore>
        </CoreServicesContext>
    );
}
