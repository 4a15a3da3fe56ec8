import type { ReactNode } from "react";

import type { ItemTile, Tone } from "@/models/item-tile";

import type { DesktopIconName } from "../../icons";

/** A decorative glyph in the current text color. */
export function Icon({ name }: { name: DesktopIconName }): ReactNode {
    return <span className="icon" data-icon={name} aria-hidden />;
}

interface IconTileProps {
    name: DesktopIconName;
    tone?: Tone;
    isLarge?: boolean;
}

/** A glyph on a tinted square. */
export function IconTile({ name, tone = "accent", isLarge = false }: IconTileProps): ReactNode {
    return (
        <span className={isLarge ? "icon-tile large" : "icon-tile"} data-tone={tone}>
            <Icon name={name} />
        </span>
    );
}

/** The square that stands for a note: its site's initial, or the icon of its kind. */
export function NoteTile({ tile: { kind, tone, initial } }: { tile: ItemTile }): ReactNode {
    return (
        <span className="icon-tile" data-tone={tone} aria-hidden>
            {initial ?? <Icon name={kind} />}
        </span>
    );
}
