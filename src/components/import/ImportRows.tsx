import type { ReactNode } from "react";
import { View } from "react-native";

import { useConfirm } from "@/actions/use-action-menu";
import { useRecentImports, useUndoImport, type RecentImport } from "@/hooks/use-imports";
import { useRunAction } from "@/hooks/use-run-action";
import type { ImportIntent } from "@/import/guides";
import { useStackNavigation } from "@/routing/routes";

import { Row } from "../controls/Row";
import { Touchable } from "../controls/Touchable";
import { RowGroup } from "../ui/RowGroup";
import { Text } from "../ui/Text";

/** The ways to start an import, and the recent imports with their Undo. */
export function ImportRows(): ReactNode {
    const navigation = useStackNavigation();
    const recentImports = useRecentImports();
    const undoImport = useUndoImport();
    const confirm = useConfirm();
    const runAction = useRunAction();

    function openImport(kind: ImportIntent): void {
        navigation.navigate("Import", { kind });
    }

    async function confirmUndo({ id, confirmation }: RecentImport): Promise<void> {
        if (await confirm({ ...confirmation, icon: "arrow-undo-outline" })) {
            await undoImport(id);
        }
    }

    function renderUndoButton(recentImport: RecentImport): ReactNode {
        return (
            <Touchable
                aria-label={`Undo import: ${recentImport.label}`}
                onPress={() => runAction(() => confirmUndo(recentImport))}
                className="items-end justify-center"
            >
                <Text variant="bodyStrong" color="accent">
                    Undo
                </Text>
            </Touchable>
        );
    }

    return (
        <>
            <RowGroup label="Import">
                <Row icon="document-text-outline" label="Import app file" onPress={() => openImport("appFile")} />
                <Row icon="bookmarks-outline" label="Import bookmarks" onPress={() => openImport("bookmarks")} />
                <Row icon="key-outline" label="Import notes or passwords" onPress={() => openImport("notes")} />
            </RowGroup>
            {recentImports.length > 0 && (
                <View className="pt-2">
                    <RowGroup>
                        {recentImports.map((recentImport) => (
                            <Row
                                key={recentImport.id}
                                label={recentImport.label}
                                description={recentImport.description}
                                trailing={renderUndoButton(recentImport)}
                            />
                        ))}
                    </RowGroup>
                </View>
            )}
        </>
    );
}
