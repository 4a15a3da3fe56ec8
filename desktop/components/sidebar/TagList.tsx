import { useRef, useState, type KeyboardEvent, type MouseEvent, type ReactNode } from "react";

import { useTagList, type TagOrder } from "@/hooks/use-tag-list";
import { includesTag, isSameTag, type TagSummary } from "@/models/tags";
import { formatNumber } from "@/models/text";
import { describeError } from "@/models/user-error";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { useShortcuts } from "../../hooks/use-shortcuts";
import { useTagMenu } from "../../hooks/use-tag-menu";
import { matchesShortcut } from "../../shortcuts";
import { Button, IconButton } from "../ui/Button";
import { PLAIN_INPUT_PROPS } from "../ui/Fields";
import { Icon } from "../ui/Icon";
import { ListEnd } from "../ui/Loading";
import { moveFocusByArrow } from "../ui/move-focus";
import { closeDrawer, openDrawer } from "./SidebarButton";

interface TagRowProps {
    tag: TagSummary;
    isActive: boolean;
    isProject: boolean;
    /** The rows are one tab stop, so that Tab does not pass through thousands of tags. The arrows move among them. */
    isTabStop: boolean;
    onSelect: (tag: TagSummary) => void;
    onShowMenu: ((tag: TagSummary, anchor: Element) => void) | null;
}

function TagRow({ tag, isActive, isProject, isTabStop, onSelect, onShowMenu }: TagRowProps): ReactNode {
    function showMenu(event: MouseEvent | KeyboardEvent): void {
        if (onShowMenu !== null) {
            event.preventDefault();
            onShowMenu(tag, event.currentTarget);
        }
    }
    return (
        <div className="tag-row">
            <button
                type="button"
                className="sidebar-row"
                tabIndex={isTabStop ? 0 : -1}
                aria-current={isActive}
                onClick={() => onSelect(tag)}
                onContextMenu={showMenu}
                onKeyDown={(event) => matchesShortcut(event, "showMenu") && showMenu(event)}
            >
                {isProject ? (
                    <Icon name="project" />
                ) : (
                    <span className="hash" aria-hidden>
                        #
                    </span>
                )}
                <span className="name" title={tag.name}>
                    {tag.name}
                </span>{" "}
                <span className="count">{formatNumber(tag.itemCount)}</span>
            </button>
            {onShowMenu && (
                <IconButton
                    icon="more"
                    label={`Tools for ${tag.name}`}
                    shortcut="showMenu"
                    tabIndex={-1}
                    onClick={showMenu}
                />
            )}
        </div>
    );
}

/** Every tag with its count and its tools, with a filter and a choice of order. */
export function TagList({ activeTags, project }: { activeTags: string[]; project: string | null }): ReactNode {
    const [order, setOrder] = useState<TagOrder>("count");
    const [filter, setFilter] = useState("");
    const tags = useTagList(filter, order);
    const { showView } = useNavigation();
    const showTagMenu = useTagMenu(project);
    const canEdit = useCanEdit();
    const filterRef = useRef<HTMLInputElement>(null);

    useShortcuts({
        focusTags() {
            openDrawer();
            filterRef.current?.focus();
            filterRef.current?.select();
        },
    });

    function selectTag({ name }: TagSummary): void {
        closeDrawer();
        // A row counts every note with its tag, so it leads to them all, in a project too.
        showView({ name: "search", search: { query: `${name} `, isOutsideProject: project !== null } });
    }

    function describeEmptyList(): string {
        if (tags.error !== null) {
            return describeError(tags.error);
        }
        return filter === "" ? "No tags yet" : "No tag matches this filter.";
    }

    const isEmpty = tags.values.length === 0 && (tags.firstPage !== undefined || tags.error !== null);
    return (
        <section
            className="tag-list"
            aria-label="Tags"
            onKeyDown={(event) => moveFocusByArrow(event, "input, .sidebar-row")}
        >
            <div className="section-header">
                <span className="section-label">Tags</span>
                <Button
                    variant="plain"
                    icon="sort"
                    isRepeatable
                    onClick={() => setOrder(order === "count" ? "name" : "count")}
                >
                    {order === "count" ? "Most used" : "A to Z"}
                </Button>
            </div>
            <label className="field compact">
                <Icon name="search" />
                <input
                    ref={filterRef}
                    aria-label="Filter tags"
                    placeholder="Filter tags"
                    {...PLAIN_INPUT_PROPS}
                    value={filter}
                    onChange={(event) => setFilter(event.target.value)}
                    onKeyDown={(event) => event.key === "Escape" && setFilter("")}
                />
            </label>
            {isEmpty && <p>{describeEmptyList()}</p>}
            <div key={`${order} ${filter}`} className="tag-rows">
                {tags.values.map((tag, index) => (
                    <TagRow
                        key={tag.name}
                        tag={tag}
                        isActive={includesTag(activeTags, tag.name)}
                        isProject={project !== null && isSameTag(project, tag.name)}
                        isTabStop={index === 0}
                        onSelect={selectTag}
                        onShowMenu={canEdit ? showTagMenu : null}
                    />
                ))}
                <ListEnd loadedCount={tags.values.length} onReach={tags.loadNextPage} />
            </div>
        </section>
    );
}
