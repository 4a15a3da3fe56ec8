import type { ReactNode } from "react";

import type { Search } from "@/hooks/use-search";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { usePickImport } from "../../hooks/use-pick-import";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Row, RowGroup } from "../ui/Rows";

function NewButton(): ReactNode {
    const { openEditor } = useNavigation();
    return (
        <Button variant="primary" icon="add" shortcut="createNote" onClick={() => openEditor({})}>
            New
        </Button>
    );
}

function FirstRun(): ReactNode {
    const { showView } = useNavigation();
    const pickImport = usePickImport();
    const message = "Tagleaf keeps links, notes and passwords under your own tags. They stay on this computer.";
    return (
        <EmptyState icon="tags" title="Nothing saved yet" message={message}>
            <NewButton />
            <RowGroup>
                <Row
                    icon="sync"
                    label="Sync"
                    description="With your phone"
                    onClick={() => showView({ name: "sync" })}
                />
                <Row icon="import" label="Import" description="Bookmarks, notes or passwords" onClick={pickImport} />
                <Row icon="refresh" label="Restore a backup" description="From a Tagleaf file" onClick={pickImport} />
            </RowGroup>
        </EmptyState>
    );
}

/** Says why a search has no rows. */
export function SearchEmptyState({ search }: { search: Search }): ReactNode {
    const canEdit = useCanEdit();
    const { mode, project = null } = search.results.outcome ?? {};
    const showAllButton = <Button onClick={() => search.startSearch({})}>Show all notes</Button>;

    if (search.state.importId !== null) {
        const message = "This import added no notes, or they have been deleted.";
        return (
            <EmptyState icon="import" title="No imported notes" message={message}>
                {showAllButton}
            </EmptyState>
        );
    }
    if (mode !== "recent") {
        const message = "No tag or text matches. Locked notes are found by their tags and title only.";
        return (
            <EmptyState icon="search" title="No notes found" message={message}>
                {showAllButton}
            </EmptyState>
        );
    }
    if (project !== null) {
        const message = `New notes get the tag “${project}” and show here.`;
        return (
            <EmptyState icon="project" title="Nothing in this project yet" message={message}>
                <NewButton />
            </EmptyState>
        );
    }
    const message = "This file has no notes. Save some, then export again.";
    return canEdit ? <FirstRun /> : <EmptyState icon="tags" title="Nothing saved yet" message={message} />;
}
