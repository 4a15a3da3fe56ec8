import { useMemo, useState, type KeyboardEvent, type ReactNode } from "react";

import { isSameTag } from "@/models/tags";
import { formatNumber } from "@/models/text";

import { usePaging } from "../../hooks/use-paging";
import type { IndexedTag, Notebook } from "../../notebook/notebook";
import { filterTags, sortTags, type TagOrder } from "../../notebook/tag-lists";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";

const PAGE_SIZE = 40;

interface TagSelection {
    activeTags: readonly string[];
    onSelectTag: (tag: string) => void;
}

/** The rows are one tab stop, so that Tab does not pass through thousands of tags. The arrows move among them. */
function moveFocus(event: KeyboardEvent): void {
    const { nextElementSibling, previousElementSibling } = event.target as Element;
    if (event.key === "ArrowDown" || event.key === "ArrowUp") {
        event.preventDefault();
        ((event.key === "ArrowDown" ? nextElementSibling : previousElementSibling) as HTMLElement | null)?.focus();
    }
}

function TagRows({ tags, activeTags, onSelectTag }: TagSelection & { tags: IndexedTag[] }): ReactNode {
    const { visibleCount, sentinelRef } = usePaging(tags.length, PAGE_SIZE);
    return (
        <div className="tag-rows" onKeyDown={moveFocus}>
            {tags.slice(0, visibleCount).map(({ key, name, itemCount }, index) => (
                <button
                    key={key}
                    type="button"
                    className="sidebar-row"
                    tabIndex={index === 0 ? 0 : -1}
                    aria-current={activeTags.some((tag) => isSameTag(tag, key))}
                    onClick={() => onSelectTag(name)}
                >
                    <span className="hash" aria-hidden>
                        #
                    </span>
                    <span className="name" title={name}>
                        {name}
                    </span>{" "}
                    <span className="count">{formatNumber(itemCount)}</span>
                </button>
            ))}
            <div ref={sentinelRef} className="sentinel" />
        </div>
    );
}

/** Every tag with its count, with a filter and a choice of order. */
export function TagList({ notebook, ...selection }: TagSelection & { notebook: Notebook }): ReactNode {
    const [order, setOrder] = useState<TagOrder>("count");
    const [filter, setFilter] = useState("");
    const sortedTags = useMemo(() => sortTags(notebook, order), [notebook, order]);
    const tags = useMemo(() => filterTags(sortedTags, filter), [sortedTags, filter]);
    return (
        <section className="tag-list" aria-label="Tags">
            <div className="section-header">
                <span className="section-label">Tags</span>
                <Button variant="plain" icon="sort" onClick={() => setOrder(order === "count" ? "name" : "count")}>
                    {order === "count" ? "Most used" : "A to Z"}
                </Button>
            </div>
            <label className="field compact">
                <Icon name="search" />
                <input
                    aria-label="Filter tags"
                    placeholder="Filter tags"
                    autoComplete="off"
                    spellCheck={false}
                    value={filter}
                    onChange={(event) => setFilter(event.target.value)}
                    onKeyDown={(event) => event.key === "Escape" && setFilter("")}
                />
            </label>
            {tags.length === 0 && <p>{sortedTags.length === 0 ? "No tags yet" : "No tag matches this filter."}</p>}
            <TagRows key={`${order} ${filter}`} tags={tags} {...selection} />
        </section>
    );
}
