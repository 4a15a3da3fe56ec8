import { useStore } from "@/context/store-context";
import { resolveSpokenQuery } from "@/storage/spoken-query";

/** Returns a function that converts a speech transcript to a query, in the spelling of the stored tags. */
export function useResolveSpokenQuery(): (transcript: string) => Promise<string> {
    const store = useStore();
    return (transcript) => store.read((reader) => resolveSpokenQuery(reader, transcript));
}
