import type { ReactNode } from "react";

import { useTheme } from "../../context/theme-context";
import { IconButton } from "./Button";

/** The app's icon and name, and the theme toggle. */
export function BrandBar(): ReactNode {
    const { scheme, changeSetting } = useTheme();
    const nextScheme = scheme === "dark" ? "light" : "dark";
    return (
        <div className="brand-bar">
            <span className="logo" />
            <span className="brand-name">Tagleaf</span>
            <IconButton
                icon={scheme === "dark" ? "sun" : "moon"}
                label={`Use ${nextScheme} theme`}
                isRepeatable
                onClick={() => changeSetting(nextScheme)}
            />
        </div>
    );
}
