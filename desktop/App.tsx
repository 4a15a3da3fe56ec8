import type { ReactNode } from "react";

import type { CoreServices } from "@/services/services";

import { EditableWorkspace } from "./components/EditableWorkspace";
import { StoreApp } from "./components/shell/StoreApp";
import { HostContext } from "./context/host-context";
import { ThemeProvider } from "./context/theme-context";
import type { HostConnection } from "./services/host-connection";

/** The desktop app, on the store that its host holds. */
export function App({ connection, services }: { connection: HostConnection; services: CoreServices }): ReactNode {
    return (
        <HostContext value={connection}>
            <ThemeProvider preferences={services.preferences}>
                <StoreApp services={services}>
                    <EditableWorkspace />
                </StoreApp>
            </ThemeProvider>
        </HostContext>
    );
}
