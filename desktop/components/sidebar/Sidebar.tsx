import type { ReactNode } from "react";

import { useDueCounts } from "@/hooks/use-due-items";
import { useItemCount } from "@/hooks/use-item";
import { parseTags } from "@/models/tags";
import { formatNumber } from "@/models/text";

import { useNavigation, useNavigationState } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { useShortcuts } from "../../hooks/use-shortcuts";
import { formatShortcut } from "../../shortcuts";
import { BrandBar } from "../ui/BrandBar";
import { Icon } from "../ui/Icon";
import { closeDrawer, SIDEBAR_ID } from "./SidebarButton";
import { TagList } from "./TagList";

const READING_VIEWS = [
    { name: "search", icon: "notes", label: "Notes", shortcut: "showNotes" },
    { name: "due", icon: "due", label: "Due", shortcut: "showDue" },
    { name: "timeline", icon: "timeline", label: "Timeline", shortcut: "showTimeline" },
] as const;

const EDITING_VIEWS = [
    { name: "deleted", icon: "delete", label: "Recently deleted", shortcut: "showDeleted" },
    { name: "sync", icon: "sync", label: "Sync", shortcut: "showSync" },
    { name: "backup", icon: "backup", label: "Backup & Import", shortcut: "showBackup" },
    { name: "settings", icon: "settings", label: "Settings", shortcut: "showSettings" },
] as const;

interface ViewButtonProps {
    entry: (typeof READING_VIEWS | typeof EDITING_VIEWS)[number];
    /** Whether a search narrows the view, so that a tag's row is the current one. */
    isNarrowed?: boolean;
    children?: ReactNode;
}

function ViewButton({
    entry: { name, icon, label, shortcut },
    isNarrowed = false,
    children,
}: ViewButtonProps): ReactNode {
    const { view } = useNavigationState();
    const { showView } = useNavigation();

    function openView(): void {
        closeDrawer();
        showView({ name });
    }
    useShortcuts({ [shortcut]: openView });

    return (
        <button
            type="button"
            className="sidebar-row"
            title={`${label} (${formatShortcut(shortcut)})`}
            aria-current={view.name === name && !isNarrowed}
            onClick={openView}
        >
            <Icon name={icon} />
            <span className="name">{label}</span> {children}
        </button>
    );
}

interface SidebarProps {
    query: string;
    project: string | null;
    footer: ReactNode;
    onShowKeys: () => void;
}

/** The views and the tags. In a narrow window it is a drawer. */
export function Sidebar({ query, project, footer, onShowKeys }: SidebarProps): ReactNode {
    const canEdit = useCanEdit();
    const dueCount = useDueCounts().due;
    const itemCount = useItemCount();
    const queryTags = parseTags(query);
    const [notesView, dueView, timelineView] = READING_VIEWS;
    return (
        <aside id={SIDEBAR_ID} className="sidebar" popover="auto">
            <BrandBar />
            <nav aria-label="Views">
                <ViewButton entry={notesView} isNarrowed={queryTags.length > 0}>
                    {project === null && <span className="count">{formatNumber(itemCount)}</span>}
                </ViewButton>
                <ViewButton entry={dueView}>
                    {dueCount > 0 && <span className="badge">{formatNumber(dueCount)}</span>}
                </ViewButton>
                <ViewButton entry={timelineView} />
            </nav>
            <TagList activeTags={queryTags} project={project} />
            <nav className="sidebar-tools" aria-label="Tools">
                {canEdit && EDITING_VIEWS.map((entry) => <ViewButton key={entry.name} entry={entry} />)}
                <button type="button" className="sidebar-row" onClick={onShowKeys}>
                    <Icon name="keyboard" />
                    <span className="name">Keyboard</span>
                    <kbd aria-hidden>?</kbd>
                </button>
            </nav>
            {footer}
        </aside>
    );
}
