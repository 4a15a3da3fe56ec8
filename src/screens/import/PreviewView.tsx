import type { ReactNode } from "react";
import { View } from "react-native";

import { SwitchRow } from "@/components/controls/Row";
import { ItemPreview } from "@/components/item/ItemPreview";
import { CountTable } from "@/components/ui/CountTable";
import type { IconName } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDateFormatter } from "@/context/today-context";
import type { ImportKind } from "@/import/import-file";
import type { ImportOptions } from "@/import/plan";
import type { ImportPreview } from "@/import/preview";
import { listCountLines, listOptionLines, listPreviewNotices } from "@/import/wording";
import type { Tone } from "@/models/item-tile";
import { buildRowContent } from "@/models/row-content";

import { FileHeading } from "./FileHeading";
import { ImportNotices } from "./ImportNotices";

const KIND_STYLES: Record<ImportKind, { icon: IconName; tone: Tone }> = {
    appFile: { icon: "leaf-outline", tone: "success" },
    bookmarks: { icon: "bookmarks-outline", tone: "accent" },
    notes: { icon: "document-text-outline", tone: "due" },
    passwords: { icon: "key-outline", tone: "lock" },
};

interface PreviewViewProps {
    fileName: string;
    preview: ImportPreview;
    isBusy: boolean;
    /** Another way to read the file, under the notice that explains it. */
    alternativeAction: ReactNode;
    onChangeOption(name: keyof ImportOptions, isOn: boolean): void;
}

/** What importing a file would do: its source, the counts, the choices and a few sample rows. */
export function PreviewView({
    fileName,
    preview,
    isBusy,
    alternativeAction,
    onChangeOption,
}: PreviewViewProps): ReactNode {
    const dates = useDateFormatter();
    const { file, counts, sampleItems } = preview;
    const optionLines = listOptionLines(preview);
    return (
        <ScrollContent>
            <FileHeading {...KIND_STYLES[file.kind]} title={file.sourceName} fileName={fileName} />
            <ImportNotices notices={listPreviewNotices(preview)} />
            {alternativeAction ? <View className="pt-2">{alternativeAction}</View> : null}
            <CountTable
                label="In this file"
                counts={listCountLines(counts).map((line) => ({ ...line, isAlwaysShown: true }))}
            />
            {optionLines.length > 0 && (
                <View className="pt-2">
                    <RowGroup>
                        {optionLines.map(({ name, ...line }) => (
                            <SwitchRow
                                key={name}
                                {...line}
                                disabled={isBusy}
                                onChange={(isOn) => onChangeOption(name, isOn)}
                            />
                        ))}
                    </RowGroup>
                </View>
            )}
            {sampleItems.length > 0 && (
                <RowGroup label="For example">
                    {sampleItems.map((item) => (
                        <View key={item.id} className="flex-row px-3.5 py-3">
                            <ItemPreview
                                content={buildRowContent(item, { caption: dates.formatShortDate(item.updatedAt) })}
                            />
                        </View>
                    ))}
                </RowGroup>
            )}
        </ScrollContent>
    );
}
