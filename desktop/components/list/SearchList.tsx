import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import { useRunAction } from "@/hooks/use-run-action";
import type { Search } from "@/hooks/use-search";
import { useTagChanges } from "@/hooks/use-tag-changes";
import type { Item } from "@/models/item";
import { parseSearchTerms } from "@/models/search-query";

import { useCanEdit } from "../../context/read-only-context";
import { Button, IconButton } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { Notice } from "../ui/Rows";
import { ListPanes } from "./ListPanes";
import type { ListRow } from "./NoteList";
import { SearchEmptyState } from "./SearchEmptyState";

/** Names the active project, with the ways out of it. */
function ProjectNotice({ search, project }: { search: Search; project: string }): ReactNode {
    const { setProject } = useTagChanges(useConfirm());
    const runAction = useRunAction();
    const { query, isOutsideProject } = search.state;
    return (
        <Notice icon="project" tone="accent" message={`${isOutsideProject ? "Outside" : "Project"} “${project}”`}>
            {query.trim() !== "" && (
                <Button variant="plain" onClick={() => search.setIsOutsideProject(!isOutsideProject)}>
                    {isOutsideProject ? "Search inside it" : "Search outside"}
                </Button>
            )}
            <IconButton icon="close" label="Clear project" onClick={() => runAction(() => setProject(null))} />
        </Notice>
    );
}

/** Pinned above Recent, or the results for the typed tags. */
export function SearchList({ search, notices }: { search: Search; notices: ReactNode }): ReactNode {
    const dates = useDateFormatter();
    const canEdit = useCanEdit();
    const { results, project } = search;
    const { mode, query = "", listKey = "", pinnedItems = [] } = results.outcome ?? {};
    const highlightedTerms = mode === "text" ? parseSearchTerms(query) : undefined;
    const hasPins = pinnedItems.length > 0;

    function buildRow(item: Item, heading?: string): ListRow {
        return { key: item.id, item, heading, highlightedTerms, caption: dates.formatShortDate(item.updatedAt) };
    }

    const textSearchButton = mode === "tags" && (
        <Button variant="plain" onClick={search.searchInsideNotes}>
            Search inside notes too
        </Button>
    );
    const header = (
        <div className="list-notices">
            {project !== null && search.state.importId === null && <ProjectNotice search={search} project={project} />}
            {(mode === "recent" || !canEdit) && notices}
        </div>
    );
    return (
        <ListPanes
            title={hasPins || results.label === "" ? "Notes" : results.label}
            listKey={listKey}
            rows={[
                ...pinnedItems.map((item) => buildRow(item, "Pinned")),
                ...results.values.map((item) => buildRow(item, hasPins ? results.label : undefined)),
            ]}
            // Recent goes on for as long as the list is scrolled.
            source={{ ...results, loadNextPage: results.isTruncated ? search.showAll : results.loadNextPage }}
            isStale={query !== search.state.query}
            action={textSearchButton}
            header={header}
            emptyState={<SearchEmptyState search={search} />}
            listAllIds={results.listAllIds}
        />
    );
}
