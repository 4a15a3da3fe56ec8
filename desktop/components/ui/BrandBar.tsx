import { useState, type ReactNode } from "react";

import { useMediaQuery } from "../../hooks/use-media-query";
import { IconButton } from "./Button";

/** The choice is held on the root element, so it lasts until the page closes. */
function ThemeToggle(): ReactNode {
    const isSystemDark = useMediaQuery("(prefers-color-scheme: dark)");
    const [chosenTheme, setChosenTheme] = useState(document.documentElement.dataset.theme);
    const isDark = chosenTheme === undefined ? isSystemDark : chosenTheme === "dark";
    const nextTheme = isDark ? "light" : "dark";

    function toggleTheme(): void {
        document.documentElement.dataset.theme = nextTheme;
        setChosenTheme(nextTheme);
    }

    return <IconButton icon={isDark ? "sun" : "moon"} label={`Use ${nextTheme} theme`} onClick={toggleTheme} />;
}

/** The app's icon and name, and the theme toggle. */
export function BrandBar(): ReactNode {
    return (
        <header className="brand-bar">
            <span className="logo" />
            <span className="brand-name">Tagleaf</span>
            <ThemeToggle />
        </header>
    );
}
