import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import type { ImportFlow } from "@/hooks/use-import-flow";
import { useRunAction } from "@/hooks/use-run-action";
import type { ImportPreview } from "@/import/preview";
import { listCountLines, listOptionLines, type ImportNotice } from "@/import/wording";

import { NoteRow } from "../list/NoteRow";
import { Switch } from "../ui/Fields";
import { Notice, Row, RowGroup } from "../ui/Rows";

const NOTICE_STYLES = {
    success: { icon: "check", tone: "success" },
    warning: { icon: "alert", tone: "due" },
    lock: { icon: "lock", tone: "lock" },
} as const;

interface ImportSummaryProps {
    label: string;
    notices: readonly ImportNotice[];
    counts: ImportPreview["counts"];
}

/** The notices and the counts of a preview or a result. */
export function ImportSummary({ label, notices, counts }: ImportSummaryProps): ReactNode {
    return (
        <>
            {notices.map(({ tone, message }) => (
                <Notice key={message} {...NOTICE_STYLES[tone]} message={message} />
            ))}
            <RowGroup label={label}>
                {listCountLines(counts).map((line) => (
                    <Row key={line.label} label={line.label} value={line.count} />
                ))}
            </RowGroup>
        </>
    );
}

/** The choices of a preview, and a few of its notes. */
export function ImportDetails({ preview, flow }: { preview: ImportPreview; flow: ImportFlow }): ReactNode {
    const dates = useDateFormatter();
    const runAction = useRunAction();
    const optionLines = listOptionLines(preview);
    return (
        <>
            {optionLines.length > 0 && (
                <RowGroup>
                    {optionLines.map(({ name, label, description, isOn }) => (
                        <Row key={name} label={label} description={description}>
                            <Switch
                                label={label}
                                hidesLabel
                                isOn={isOn}
                                onChange={(shouldBeOn) => runAction(() => flow.setOption(name, shouldBeOn))}
                            />
                        </Row>
                    ))}
                </RowGroup>
            )}
            {preview.sampleItems.length > 0 && (
                <RowGroup label="For example">
                    {preview.sampleItems.map((item) => (
                        <div key={item.id} className="row">
                            <NoteRow item={item} caption={dates.formatShortDate(item.updatedAt)} />
                        </div>
                    ))}
                </RowGroup>
            )}
        </>
    );
}
