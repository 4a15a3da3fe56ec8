import type { ReactNode } from "react";

import { BrandBar } from "../ui/BrandBar";

/** A whole-window screen with no notes: the brand, and `children` in the middle. */
export function StartLayout({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactNode {
    return (
        <div className="start">
            <header>
                <BrandBar />
            </header>
            <main>{children}</main>
            <footer>{footer}</footer>
        </div>
    );
}
