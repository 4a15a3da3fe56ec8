import type { ReactNode } from "react";

import { SkeletonRows } from "../ui/Loading";

/** The outline of the workspace, shown until the store is open. */
export function LoadingScreen(): ReactNode {
    return (
        <div className="workspace loading">
            <div className="sidebar">
                <SkeletonRows rowCount={3} />
            </div>
            <main>
                <div className="list-pane">
                    <h1 className="visually-hidden">Opening your notes</h1>
                    <SkeletonRows rowCount={7} />
                </div>
            </main>
        </div>
    );
}
