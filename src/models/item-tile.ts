import type { ItemKind, ItemSummary } from "./item-summary";

const SITE_TONES = ["accent", "teal", "rose", "success", "due", "lock"] as const;

/** A tone that a tile can have. */
export type TileTone = (typeof SITE_TONES)[number];

/** The name of a color that has a soft counterpart. */
export type Tone = TileTone | "error";

/** The square at the start of a row: a site's initial, or else the icon of `kind`. */
export interface ItemTile {
    kind: ItemKind;
    tone: TileTone;
    initial: string | null;
}

/** The color of each kind's icon. */
export const KIND_TONES: Record<ItemKind, TileTone> = {
    link: "accent",
    command: "accent",
    path: "teal",
    checklist: "success",
    note: "due",
    locked: "lock",
};

/** Subdomains that name a language or a device, not the site. */
const GENERIC_SUBDOMAIN_PATTERN = /^(?:(?:[a-z]{1,2}|mobile)\.)+(?=[^.]{4,}\.)/;

const HASH_MODULUS = 65_521;

function chooseSiteTone(site: string): TileTone {
    let hash = 0;
    for (const character of site) {
        hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS;
    }
    return SITE_TONES[hash % SITE_TONES.length] ?? "accent";
}

/** Returns the tile of an item. Links to one site have the same initial and color. */
export function buildItemTile({ kind, link }: ItemSummary): ItemTile {
    const site = link?.host.replace(GENERIC_SUBDOMAIN_PATTERN, "") ?? "";
    const initial = /^\p{L}/u.exec(site)?.[0].toUpperCase() ?? null;
    return { kind, initial, tone: initial === null ? KIND_TONES[kind] : chooseSiteTone(site) };
}
