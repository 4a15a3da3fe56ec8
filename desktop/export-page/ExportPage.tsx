import { useState, type ReactNode } from "react";

import type { ReadableFile } from "@/services/file-system";

import { DropOverlay } from "../components/shell/DropOverlay";
import { StoreApp } from "../components/shell/StoreApp";
import { UnreadableFileScreen, WelcomeScreen } from "../components/start/ExportStartScreens";
import { ReadOnlyContext } from "../context/read-only-context";
import { ThemeProvider } from "../context/theme-context";
import { EXPORT_PAGE_SERVICES } from "../services/export-page-services";
import { pickFile } from "../services/web-files";
import { createFileSource, type ExportSource } from "./export-source";
import { ExportViewer } from "./ExportViewer";

/** The read-only page. It opens `embeddedSource` if there is one, and any export that is chosen or dropped. */
export function ExportPage({ embeddedSource }: { embeddedSource: ExportSource | null }): ReactNode {
    const [source, setSource] = useState(embeddedSource);
    const [readableSource, setReadableSource] = useState<ExportSource | null>(null);
    const [error, setError] = useState<unknown>(null);

    function openSource(nextSource: ExportSource): void {
        if (error === null) {
            setReadableSource(source);
        }
        setError(null);
        setSource(nextSource);
    }

    function openFile(file: ReadableFile | null): void {
        if (file !== null) {
            openSource(createFileSource(file));
        }
    }

    function chooseFile(): void {
        void pickFile().then(openFile);
    }

    let screen = <WelcomeScreen onChooseFile={chooseFile} />;
    if (source !== null && error !== null) {
        const goBack = readableSource && (() => openSource(readableSource));
        screen = (
            <UnreadableFileScreen fileName={source.name} error={error} onChooseFile={chooseFile} onBack={goBack} />
        );
    } else if (source !== null) {
        screen = (
            <StoreApp key={source.id} services={EXPORT_PAGE_SERVICES}>
                <ExportViewer source={source} onChooseFile={chooseFile} onError={setError} />
            </StoreApp>
        );
    }
    return (
        <ReadOnlyContext value>
            <ThemeProvider>
                {screen}
                <DropOverlay title="Drop to open" onDropFile={openFile} />
            </ThemeProvider>
        </ReadOnlyContext>
    );
}
