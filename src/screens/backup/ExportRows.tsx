import type { ReactNode } from "react";

import { useActionMenu } from "@/actions/use-action-menu";
import { Row } from "@/components/controls/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useServices } from "@/context/services-context";
import { useExport, type DeliverFile, type ExportFormat } from "@/hooks/use-export";

/** The ways to export. They are disabled without items, and while an export is being written. */
export function ExportRows({ hasItems }: { hasItems: boolean }): ReactNode {
    const { fileSystem, shareSheet } = useServices();
    const { isExporting, startExport } = useExport();
    const showMenu = useActionMenu();
    const isDisabled = isExporting || !hasItems;

    const shareFile: DeliverFile = (file) => shareSheet.shareFile(file);
    const saveFile: DeliverFile = async (file) => ((await fileSystem.saveFile(file)) ? "saved" : "canceled");

    function chooseDestination(format: ExportFormat, title: string, message: string): void {
        showMenu({
            title,
            message,
            actions: [
                { label: "Send to a computer", icon: "share-outline", onSelect: () => startExport(format, shareFile) },
                { label: "Save to phone", icon: "folder-outline", onSelect: () => startExport(format, saveFile) },
            ],
        });
    }

    return (
        <RowGroup label="Export" footnote="Locked notes stay encrypted. Anyone with the file can read the others.">
            <Row
                icon="share-outline"
                label="Export"
                disabled={isDisabled}
                onPress={() => startExport("text", shareFile)}
            />
            <Row
                icon="folder-outline"
                label="Save to phone"
                disabled={isDisabled}
                onPress={() => startExport("text", saveFile)}
            />
            <Row
                icon="desktop-outline"
                label="Export for desktop"
                disabled={isDisabled}
                onPress={() =>
                    chooseDestination("desktop", "Export for desktop", "One page with all notes, for any browser.")
                }
            />
            <Row
                icon="globe-outline"
                label="Export links for a browser"
                disabled={isDisabled}
                onPress={() =>
                    chooseDestination("bookmarks", "Export links", "A bookmarks file with tags, and no locked note.")
                }
            />
        </RowGroup>
    );
}
