import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ImportIntent } from "@/import/guides";
import type { BackupLocation } from "@/services/backup-directory";

export type TabRoutes = {
    /** `importId` lists the notes that one import brought. */
    Search: { query: string; isOutsideProject?: boolean } | { importId: number } | undefined;
    Tags: undefined;
    Due: undefined;
    Timeline: undefined;
    Settings: undefined;
};

/** Parameters never hold a password or the text of a locked item. */
export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Detail: { itemId: string };
    /** `conflictId` combines that conflict with its item. `storedDraftId` reopens a draft of an earlier run. */
    Editor: { itemId?: string; sharedText?: string; conflictId?: number; storedDraftId?: string };
    /** Shows the open lock prompt. Only `LockPromptRouter` navigates to it. */
    Unlock: undefined;
    RecentlyDeleted: undefined;
    EarlierVersions: { itemId: string };
    HistoryEntry: { kind: "deleted" | "earlier"; entryId: number };
    /** `entryId` is the conflict to show first. */
    Conflicts: { entryId: number } | undefined;
    Sync: undefined;
    Backup: undefined;
    Duplicates: undefined;
    /** Opens `backupFile`, or else the picker. */
    Import: { kind: ImportIntent; backupFile?: { location: BackupLocation; name: string } };
    Help: undefined;
    Repair: undefined;
    LargeType: { itemId: string; lineIndex: number };
    QrCode: { itemId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

/** Returns the navigation object of the current screen, typed with the stack's routes. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
    return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
