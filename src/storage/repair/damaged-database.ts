import { yieldToEventLoop } from "@/models/batches";

import type { PageFile } from "./page-file";
import { readRecords, readTreePage, type TreeKind, type TreePage, type TreeRecord } from "./tree-pages";

const SCHEMA_ROOT_PAGE_NUMBER = 1;
const SCHEMA_COLUMN_COUNT = 5;

type PageLinks = Pick<TreePage, "kind" | "childPageNumbers">;

/** The pages that may hold the records of one table or index. */
export interface TreeLocation {
    pageNumbers: number[];
    /** Whether every page was reachable from the root. If not, `pageNumbers` includes pages of other trees. */
    isIntact: boolean;
}

/**
 * A database read page by page. SQLite stops at the first damaged page of a b-tree, and cannot reach the pages
 * below it at all, although their rows are whole.
 */
export interface DamagedDatabase {
    file: PageFile;
    /** Whether the readable part of the schema names this table or index. */
    hasTree(name: string): boolean;
    locateTree(name: string, kind: TreeKind): TreeLocation;
}

async function readPageLinks(file: PageFile): Promise<Map<number, PageLinks>> {
    const links = new Map<number, PageLinks>();
    for (let pageNumber = 1; pageNumber <= file.pageCount; pageNumber += 1) {
        const page = await readTreePage(file, pageNumber);
        if (page !== null) {
            links.set(pageNumber, { kind: page.kind, childPageNumbers: page.childPageNumbers });
        }
        await yieldToEventLoop();
    }
    return links;
}

function walkTree(links: ReadonlyMap<number, PageLinks>, rootPageNumber: number): TreeLocation {
    // A set visits the entries added during its iteration, and each only once, so a cycle ends.
    const visitedPageNumbers = new Set([rootPageNumber]);
    for (const pageNumber of visitedPageNumbers) {
        links.get(pageNumber)?.childPageNumbers.forEach((child) => visitedPageNumbers.add(child));
    }
    const pageNumbers = [...visitedPageNumbers].filter((pageNumber) => links.has(pageNumber));
    return { pageNumbers, isIntact: pageNumbers.length === visitedPageNumbers.size };
}

function parseSchemaRecord(record: TreeRecord | null): [name: string, rootPageNumber: number] | null {
    const [type, name, , rootPageNumber] = record?.values ?? [];
    const isTree = record?.values.length === SCHEMA_COLUMN_COUNT && (type === "table" || type === "index");
    return isTree && typeof name === "string" && typeof rootPageNumber === "number" ? [name, rootPageNumber] : null;
}

/** Returns the root page of each table and index. When the schema's own tree is damaged, every page is searched. */
async function readRootPages(file: PageFile, links: ReadonlyMap<number, PageLinks>): Promise<Map<string, number>> {
    const schemaTree = walkTree(links, SCHEMA_ROOT_PAGE_NUMBER);
    const tablePageNumbers = [...links.keys()].filter((pageNumber) => links.get(pageNumber)?.kind === "table");
    const rootPages = new Map<string, number>();
    for (const pageNumber of schemaTree.isIntact ? schemaTree.pageNumbers : tablePageNumbers) {
        for (const entry of (await readRecords(file, pageNumber)).map(parseSchemaRecord)) {
            if (entry !== null) {
                rootPages.set(...entry);
            }
        }
        await yieldToEventLoop();
    }
    return rootPages;
}

/** Maps the b-trees of `file`. */
export async function openDamagedDatabase(file: PageFile): Promise<DamagedDatabase> {
    const links = await readPageLinks(file);
    const trees = new Map<string, TreeLocation>();
    for (const [name, rootPageNumber] of await readRootPages(file, links)) {
        trees.set(name, walkTree(links, rootPageNumber));
    }

    // secure_delete zeroes every freed page, so an unreachable page that parses has lost its parent and is not stale.
    const orphanPages = new Map(links);
    for (const tree of [walkTree(links, SCHEMA_ROOT_PAGE_NUMBER), ...trees.values()]) {
        tree.pageNumbers.forEach((pageNumber) => orphanPages.delete(pageNumber));
    }

    return {
        file,
        hasTree: (name) => trees.has(name),
        locateTree(name, kind) {
            const tree = trees.get(name) ?? { pageNumbers: [], isIntact: false };
            if (tree.isIntact) {
                return tree;
            }
            const orphans = [...orphanPages].filter(([, page]) => page.kind === kind).map(([pageNumber]) => pageNumber);
            return { pageNumbers: [...tree.pageNumbers, ...orphans], isIntact: false };
        },
    };
}
