import type { ReactNode } from "react";

import type { ItemKind } from "@/models/item-summary";
import { KIND_TONES } from "@/models/item-tile";

import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

const KIND_ICONS: Record<ItemKind, IconName> = {
    link: "link-outline",
    command: "terminal-outline",
    path: "folder-outline",
    checklist: "checkbox-outline",
    note: "document-text-outline",
    locked: "lock-closed",
};

/** The tile that shows what kind of thing an item holds. */
export function KindIcon({ kind }: { kind: ItemKind }): ReactNode {
    return <IconTile name={KIND_ICONS[kind]} tone={KIND_TONES[kind]} />;
}
