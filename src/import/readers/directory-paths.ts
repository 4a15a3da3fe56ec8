import { validateNestingDepth } from "../limits";

/** A directory that names its parent. An empty `parentId` means that it has none. */
export interface LinkedDirectory {
    id: string;
    name: string;
    parentId: string;
}

/** Returns a function that gives the names from the outermost of `directories` down to the one with `id`. */
export function createPathResolver(directories: readonly LinkedDirectory[]): (id: string) => string[] {
    const directoriesById = new Map(directories.map((directory) => [directory.id, directory]));
    directoriesById.delete("");
    return (id) => {
        const path: string[] = [];
        let directory = directoriesById.get(id);
        while (directory !== undefined) {
            path.unshift(directory.name);
            validateNestingDepth(path.length);
            directory = directoriesById.get(directory.parentId);
        }
        return path;
    };
}
