import { useRef, type ChangeEvent, type ReactNode } from "react";

import { DropOverlay } from "./components/start/DropOverlay";
import { LoadingScreen } from "./components/start/LoadingScreen";
import { UnreadableFileScreen, WelcomeScreen } from "./components/start/StartScreens";
import { Workspace } from "./components/Workspace";
import { useNotebookLoader } from "./hooks/use-notebook-loader";
import { createFileSource, type ExportSource } from "./notebook/export-source";

/** The desktop page. It opens `embeddedExport` if there is one, and any file that is chosen or dropped. */
export function App({ embeddedExport }: { embeddedExport: ExportSource | null }): ReactNode {
    const { pendingSource, failure, loaded, loadSource, dismissFailure } = useNotebookLoader(embeddedExport);
    const fileInputRef = useRef<HTMLInputElement>(null);

    function chooseFile(): void {
        fileInputRef.current?.click();
    }

    function openChosenFile({ target }: ChangeEvent<HTMLInputElement>): void {
        const file = target.files?.[0];
        if (file !== undefined) {
            loadSource(createFileSource(file));
        }
        // An input that still holds a file fires no event when the same file is chosen again.
        target.value = "";
    }

    let screen = <WelcomeScreen onChooseFile={chooseFile} />;
    if (pendingSource !== null) {
        screen = <LoadingScreen fileName={pendingSource.name} />;
    } else if (failure !== null) {
        screen = <UnreadableFileScreen {...failure} onChooseFile={chooseFile} onBack={loaded && dismissFailure} />;
    } else if (loaded !== null) {
        screen = <Workspace {...loaded} onChooseFile={chooseFile} />;
    }
    return (
        <>
            {screen}
            <input ref={fileInputRef} type="file" hidden aria-label="Export file" onChange={openChosenFile} />
            <DropOverlay onDropFile={(file) => loadSource(createFileSource(file))} />
        </>
    );
}
