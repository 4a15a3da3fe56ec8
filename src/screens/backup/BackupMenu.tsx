import type { ReactNode } from "react";

import { Row } from "@/components/controls/Row";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/context/today-context";
import { useActionMenu } from "@/actions/use-action-menu";
import { useSetting } from "@/hooks/use-setting";
import { useStoreQuery } from "@/hooks/use-store-query";
import { formatDateTime } from "@/models/dates";
import { countItems } from "@/storage/item-queries";

import type { ExportRequest } from "./use-export";

interface BackupMenuProps {
    isBusy: boolean;
    onExport(request: ExportRequest): void;
    onImport(): void;
}

/** The ways to export and import. Both import rows accept either kind of file. */
export function BackupMenu({ isBusy, onExport, onImport }: BackupMenuProps): ReactNode {
    const today = useToday();
    const lastExportAt = useSetting("lastExportAt");
    const { data: itemCount } = useStoreQuery(["item-count"], countItems);
    const showMenu = useActionMenu();
    const isExportDisabled = isBusy || itemCount === 0;

    function showDesktopMenu(): void {
        showMenu({
            title: "Export for desktop",
            actions: [
                { label: "Send to a computer", onSelect: () => onExport({ format: "desktop", destination: "share" }) },
                { label: "Save to phone", onSelect: () => onExport({ format: "desktop", destination: "save" }) },
            ],
        });
    }

    function renderStatus(): ReactNode {
        if (lastExportAt) {
            return (
                <Notice
                    icon="checkmark-circle-outline"
                    tone="success"
                    message={`Last export: ${formatDateTime(lastExportAt, today)}`}
                />
            );
        }
        if (itemCount === 0) {
            return (
                <Notice
                    icon="information-circle-outline"
                    tone="accent"
                    message="Nothing to export yet. Start with an import."
                />
            );
        }
        return (
            <Notice
                icon="alert-circle-outline"
                tone="due"
                message="No export yet. Your notes are not in any cloud backup."
            />
        );
    }

    return (
        <ScrollContent>
            {lastExportAt !== undefined && itemCount !== undefined && renderStatus()}
            <RowGroup label="Back up">
                <Row
                    icon="share-outline"
                    label="Export"
                    description="Send all notes as one plain-text file"
                    disabled={isExportDisabled}
                    onPress={() => onExport({ format: "text", destination: "share" })}
                />
                <Row
                    icon="folder-outline"
                    label="Save to phone"
                    description="Keep that file in a folder that you choose"
                    disabled={isExportDisabled}
                    onPress={() => onExport({ format: "text", destination: "save" })}
                />
                <Row
                    icon="desktop-outline"
                    label="Export for desktop"
                    description="A page that opens in any browser"
                    disabled={isExportDisabled}
                    onPress={showDesktopMenu}
                />
            </RowGroup>
            <Text variant="meta" color="muted" className="px-0.5 pt-2">
                Locked notes stay encrypted. Anyone with the file can read the others.
            </Text>
            <RowGroup label="Import">
                <Row
                    icon="document-text-outline"
                    label="Import app file"
                    description="A file that Tagleaf exported"
                    disabled={isBusy}
                    onPress={onImport}
                />
                <Row
                    icon="bookmarks-outline"
                    label="Import bookmarks"
                    description="From a browser or a read-later service"
                    disabled={isBusy}
                    onPress={onImport}
                />
            </RowGroup>
            <Text variant="meta" color="muted" className="px-0.5 pt-2">
                Reads HTML, CSV, JSON and ZIP exports from Chrome, Firefox, Safari, Edge, Pocket, Instapaper, Raindrop,
                Pinboard, Readwise Reader and more. You see a preview before anything changes.
            </Text>
        </ScrollContent>
    );
}
