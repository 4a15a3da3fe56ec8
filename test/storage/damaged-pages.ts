import { readFileSync, writeFileSync } from "node:fs";

import Sqlite from "better-sqlite3";

export const PAGE_SIZE = 4096;

/** Lists the pages in use of the closed database at `path`, each tree in order, with `{ name, pageNumber, type, cellCount }`. */
export function listPages(path) {
    const connection = new Sqlite(path);
    const pages = connection
        .prepare(
            "SELECT name, pageno AS pageNumber, pagetype AS type, ncell AS cellCount FROM dbstat ORDER BY name, path",
        )
        .all();
    connection.close();
    return pages;
}

/** Overwrites one page of the file at `path` with `filler`. */
export function overwritePage(path, pageNumber, filler = 0) {
    writeFileSync(path, readFileSync(path).fill(filler, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE));
}

/** Zeroes the first page of this `type` in the table or index `name`, and returns its description. */
export function zeroFirstPage(path, name, type = "leaf") {
    const page = listPages(path).find((candidate) => candidate.name === name && candidate.type === type);
    overwritePage(path, page.pageNumber);
    return page;
}
