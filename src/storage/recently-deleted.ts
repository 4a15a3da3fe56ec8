export { RETENTION_DAY_COUNT } from "@/models/history";
export * from "./history";
export * from "./history-queries";
export { eraseDeletedEntries as eraseAllEntries, removeHistoryEntries as removeRestoredEntries } from "./history";
