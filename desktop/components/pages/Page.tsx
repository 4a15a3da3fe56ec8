import type { ReactNode } from "react";

import { SidebarButton } from "../sidebar/SidebarButton";

interface PageProps {
    title: string;
    /** Controls at the end of the title bar. */
    trailing?: ReactNode;
    isWide?: boolean;
    children: ReactNode;
}

/** The keyboard continues in a page as soon as it opens. */
function focusContent(element: HTMLElement | null): void {
    element?.focus();
}

/** A view that takes the place of the list and the note. */
export function Page({ title, trailing, isWide = false, children }: PageProps): ReactNode {
    return (
        <div className="page note-pane">
            <div className="toolbar">
                <SidebarButton />
                <h1 className="name">{title}</h1>
                {trailing}
            </div>
            <div ref={focusContent} className={isWide ? "page-content wide" : "page-content"} tabIndex={0}>
                {children}
            </div>
        </div>
    );
}
