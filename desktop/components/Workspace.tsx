import { useState, type ReactNode } from "react";

import { useSearch } from "@/hooks/use-search";

import { useOpenDialog } from "../context/dialog-context";
import { isListView, useNavigation, useNavigationState } from "../context/navigation-context";
import { useShortcuts } from "../hooks/use-shortcuts";
import { DeletedList } from "./list/DeletedList";
import { DueList } from "./list/DueList";
import { focusPane } from "./list/focus-pane";
import { SearchBox } from "./list/SearchBox";
import { SearchList } from "./list/SearchList";
import { TimelineList } from "./list/TimelineList";
import { KeysDialog } from "./shell/KeysDialog";
import { Sidebar } from "./sidebar/Sidebar";

interface WorkspaceProps {
    /** Shown above Recent, and on the exported page above every result. */
    notices: ReactNode;
    sidebarFooter?: ReactNode;
    /** Shown in place of the list and the note while the view is a page. */
    page?: ReactNode;
}

/** The sidebar, with either a list and its open note or a page. The app and the exported page both show it. */
export function Workspace({ notices, sidebarFooter, page }: WorkspaceProps): ReactNode {
    const { view } = useNavigationState();
    const { showView, openItem } = useNavigation();
    const openDialog = useOpenDialog();
    const search = useSearch();

    const [appliedView, setAppliedView] = useState(view);
    if (view !== appliedView) {
        setAppliedView(view);
        search.startSearch(view.name === "search" ? (view.search ?? {}) : {});
    }

    function changeQuery(query: string): void {
        if (view.name === "search") {
            openItem(null);
            search.setQuery(query);
        } else {
            showView({ name: "search", search: { query } });
        }
    }

    function showKeys(): void {
        void openDialog((close) => <KeysDialog onClose={() => close(null)} />);
    }

    const leavePage = !isListView(view) && (() => focusPane("search", () => showView({ name: "search" })));
    useShortcuts({ showKeys, focusSearch: leavePage, goBack: leavePage });

    return (
        <div className="workspace">
            <Sidebar query={search.state.query} project={search.project} footer={sidebarFooter} onShowKeys={showKeys} />
            <main>
                {isListView(view) ? <SearchBox search={search} onChangeQuery={changeQuery} /> : page}
                {view.name === "search" && <SearchList search={search} notices={notices} />}
                {view.name === "due" && <DueList />}
                {view.name === "timeline" && <TimelineList />}
                {view.name === "deleted" && <DeletedList />}
            </main>
        </div>
    );
}
