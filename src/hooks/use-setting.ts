import { readSetting, type Settings } from "@/storage/settings";

import { useStoreQuery } from "./use-store-query";

/** Returns a stored setting: null when it has no value, undefined while it loads. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] | null | undefined {
    return useStoreQuery(["setting", name], (reader) => readSetting(reader, name)).data;
}
