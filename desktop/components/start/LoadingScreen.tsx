import type { ReactNode } from "react";

import { BrandBar } from "../ui/BrandBar";

function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
    return (
        <div className="skeleton-rows">
            {Array.from({ length: rowCount }, (_, index) => (
                <div key={index} />
            ))}
        </div>
    );
}

/** The outline of the workspace, shown while a file is read. */
export function LoadingScreen({ fileName }: { fileName: string }): ReactNode {
    return (
        <div className="workspace loading">
            <div className="sidebar">
                <BrandBar />
                <SkeletonRows rowCount={3} />
            </div>
            <main>
                <div className="list-pane">
                    <h1 className="loading-title" aria-live="polite">
                        Opening {fileName}…
                    </h1>
                    <SkeletonRows rowCount={7} />
                </div>
            </main>
        </div>
    );
}
