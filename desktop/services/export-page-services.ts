import type { CoreServices } from "@/services/services";

import { openMemoryDatabase } from "./memory-database";
import { PAGE_SERVICES } from "./page-services";
import { pickFile } from "./web-files";

/** Implements each capability that the page lacks. Its read-only interface calls none. */
async function refuseCall(): Promise<never> {
    throw new Error("The exported page has no network and writes no file.");
}

/** The services of the exported page: a store in memory, and nothing that outlasts the tab. */
export const EXPORT_PAGE_SERVICES: CoreServices = {
    ...PAGE_SERVICES,
    openDatabase: openMemoryDatabase,
    backupDirectory: {
        listFileNames: refuseCall,
        writeFile: refuseCall,
        openFile: refuseCall,
        renameFile: refuseCall,
        deleteFile: refuseCall,
    },
    databaseFiles: {
        listFiles: async () => [],
        readRange: refuseCall,
        createEmptyFile: refuseCall,
        renameFile: refuseCall,
        deleteFile: refuseCall,
    },
    fileSystem: { pickFile, saveFile: refuseCall, readDesktopPage: refuseCall },
    network: { getWifiAddress: refuseCall, listen: refuseCall, connect: refuseCall },
    preferences: { readValue: async () => null, writeValue: refuseCall },
};
