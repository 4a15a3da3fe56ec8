import { useRef, useState, type ReactNode } from "react";
import { flushSync } from "react-dom";

import { useMediaQuery } from "../hooks/use-media-query";
import { useNow } from "../hooks/use-now";
import { useRevealedTexts } from "../hooks/use-revealed-texts";
import { useShortcuts } from "../hooks/use-shortcuts";
import { useWorkspace } from "../hooks/use-workspace";
import type { Notebook } from "../notebook/notebook";
import { EmptyList } from "./list/EmptyList";
import { KeyHints } from "./list/KeyHints";
import { ListHeader } from "./list/ListHeader";
import { NoteList } from "./list/NoteList";
import { SearchBox } from "./list/SearchBox";
import { NoteView, type NoteViewHandle } from "./note/NoteView";
import { Sidebar } from "./sidebar/Sidebar";

/** Equal to the single-pane breakpoint in styles/layout.css. */
const SINGLE_PANE_QUERY = "(width < 45rem)";

interface WorkspaceProps {
    notebook: Notebook;
    fileName: string;
    onChooseFile: () => void;
}

/** The sidebar, the list and the open note, and the movement of focus between them. */
export function Workspace({ notebook, fileName, onChooseFile }: WorkspaceProps): ReactNode {
    const now = useNow();
    const workspace = useWorkspace(notebook, now);
    const { criteria, listing, dueItems, selectedIndex, selectedItem, selectIndex, showList } = workspace;
    const revealedTexts = useRevealedTexts();
    const isSinglePane = useMediaQuery(SINGLE_PANE_QUERY);
    const [isNoteOpen, setIsNoteOpen] = useState(false);
    const isListCovered = isSinglePane && isNoteOpen && selectedItem !== null;
    const searchRef = useRef<HTMLInputElement>(null);
    const listRef = useRef<HTMLDivElement>(null);
    const noteRef = useRef<NoteViewHandle>(null);

    // A pane takes focus only once it is shown, so these functions render synchronously first.
    function openNote(index: number): void {
        flushSync(() => {
            selectIndex(index);
            setIsNoteOpen(isSinglePane && listing.items.length > 0);
        });
        noteRef.current?.focus();
    }

    function focusList(): void {
        flushSync(() => setIsNoteOpen(false));
        listRef.current?.focus();
    }

    function focusSearch(): void {
        flushSync(() => setIsNoteOpen(false));
        searchRef.current?.focus();
        searchRef.current?.select();
    }

    function searchTag(tag: string): void {
        showList({ query: `${tag} ` });
        focusList();
    }

    useShortcuts({
        focusSearch,
        openSelection: () => openNote(selectedIndex),
        moveSelection(step) {
            if (selectedIndex + step < 0) {
                focusSearch();
            } else if (listing.items.length > 0) {
                selectIndex(Math.min(selectedIndex + step, listing.items.length - 1));
                focusList();
            }
        },
        goBack() {
            if (isListCovered || document.activeElement?.closest(".note-pane")) {
                focusList();
            } else if (document.activeElement === searchRef.current) {
                showList({});
            } else {
                focusSearch();
            }
        },
    });

    return (
        <div className="workspace">
            <Sidebar
                notebook={notebook}
                fileName={fileName}
                criteria={criteria}
                dueCount={dueItems.due.length}
                onShowList={showList}
                onChooseFile={onChooseFile}
            />
            <main>
                <div className="list-pane" inert={isListCovered}>
                    <SearchBox
                        notebook={notebook}
                        query={criteria.query}
                        inputRef={searchRef}
                        onChangeQuery={(query) => showList({ query })}
                    />
                    <ListHeader workspace={workspace} />
                    {listing.items.length === 0 ? (
                        <EmptyList workspace={workspace} onChooseFile={onChooseFile} />
                    ) : (
                        <NoteList
                            key={JSON.stringify({ ...criteria, findsAllMatches: undefined })}
                            listing={listing}
                            selectedIndex={selectedIndex}
                            listRef={listRef}
                            onFindAllMatches={workspace.findAllMatches}
                            onOpenIndex={isSinglePane ? openNote : selectIndex}
                        />
                    )}
                    <KeyHints hasQuery={criteria.query !== ""} />
                </div>
                <section className="note-pane" aria-label="Open note" hidden={isSinglePane && !isListCovered}>
                    {selectedItem === null ? (
                        <p className="no-note">No note to show</p>
                    ) : (
                        <NoteView
                            key={selectedItem.id}
                            ref={noteRef}
                            item={selectedItem}
                            now={now}
                            revealedTexts={revealedTexts}
                            onSelectTag={searchTag}
                            onBack={isSinglePane ? focusList : null}
                        />
                    )}
                </section>
            </main>
        </div>
    );
}
