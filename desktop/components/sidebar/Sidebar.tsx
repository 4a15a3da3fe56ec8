import { useRef, type ReactNode } from "react";

import { parseTags } from "@/models/tags";
import { formatNumber } from "@/models/text";

import type { ListCriteria, ViewName } from "../../notebook/listing";
import type { Notebook } from "../../notebook/notebook";
import { BrandBar } from "../ui/BrandBar";
import { IconButton } from "../ui/Button";
import { Icon, type IconName } from "../ui/Icon";
import { TagList } from "./TagList";

export const SIDEBAR_ID = "sidebar";

interface SidebarProps {
    notebook: Notebook;
    fileName: string;
    criteria: ListCriteria;
    dueCount: number;
    onShowList: (changes: Partial<ListCriteria>) => void;
    onChooseFile: () => void;
}

/** The views, the tags and the open file. In a narrow window it is a popover. */
export function Sidebar({ notebook, fileName, criteria, dueCount, onShowList, onChooseFile }: SidebarProps): ReactNode {
    const sidebarRef = useRef<HTMLElement>(null);
    const queryTags = parseTags(criteria.query);

    function showList(changes: Partial<ListCriteria>): void {
        sidebarRef.current?.togglePopover(false);
        onShowList(changes);
    }

    function renderViewButton(view: ViewName, icon: IconName, label: string, count?: ReactNode): ReactNode {
        const isCurrent = criteria.view === view && queryTags.length === 0;
        return (
            <button type="button" className="sidebar-row" aria-current={isCurrent} onClick={() => showList({ view })}>
                <Icon name={icon} />
                <span className="name">{label}</span> {count}
            </button>
        );
    }

    const itemCount = <span className="count">{formatNumber(notebook.entries.length)}</span>;
    const dueBadge = dueCount > 0 && <span className="badge">{formatNumber(dueCount)}</span>;
    return (
        <aside ref={sidebarRef} id={SIDEBAR_ID} className="sidebar" popover="auto">
            <BrandBar />
            <nav aria-label="Views">
                {renderViewButton("search", "notes", "All notes", itemCount)}
                {renderViewButton("due", "due", "Due", dueBadge)}
                {renderViewButton("timeline", "timeline", "Timeline")}
            </nav>
            <TagList notebook={notebook} activeTags={queryTags} onSelectTag={(tag) => showList({ query: `${tag} ` })} />
            <div className="open-file">
                <div>
                    <strong title={fileName}>{fileName}</strong>
                    Read-only copy
                </div>
                <IconButton icon="file" label="Open another file" onClick={onChooseFile} />
            </div>
        </aside>
    );
}
