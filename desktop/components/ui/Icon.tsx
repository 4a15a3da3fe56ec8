import type { ReactNode } from "react";

import type { ItemKind } from "@/models/item-summary";

/** Each name has a rule in styles/icons.css. */
export type IconName =
    | ItemKind
    | "alert"
    | "back"
    | "calendar"
    | "check"
    | "chevron"
    | "clear"
    | "copy"
    | "due"
    | "file"
    | "menu"
    | "moon"
    | "notes"
    | "search"
    | "shield"
    | "sort"
    | "sun"
    | "tags"
    | "timeline"
    | "unlocked";

/** A decorative Ionicons glyph in the current text color. */
export function Icon({ name }: { name: IconName }): ReactNode {
    return <span className="icon" data-icon={name} aria-hidden />;
}

/** A glyph on a tinted square. */
export function IconTile({ name, isLarge = false }: { name: IconName; isLarge?: boolean }): ReactNode {
    return (
        <span className={isLarge ? "icon-tile large" : "icon-tile"} data-tone={name}>
            <Icon name={name} />
        </span>
    );
}
