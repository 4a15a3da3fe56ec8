import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
    /** `importId` lists the notes that one import brought. */
    Search: { query: string; isOutsideProject?: boolean } | { importId: number } | undefined;
    Tags: undefined;
    Due: undefined;
    Timeline: undefined;
    Settings: undefined;
};

/** What an unlock is for: a stored item's text, saving a locked item, or showing a masked draft. */
export type UnlockRequest = { purpose: "item"; itemId: string } | { purpose: "save" } | { purpose: "draft" };

export type PasswordMode = "set" | "change" | "forgot";

/** Parameters never hold a password or the text of a locked item. */
export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Detail: { itemId: string };
    Editor: { itemId?: string; sharedText?: string };
    Unlock: UnlockRequest;
    Password: { mode: PasswordMode };
    RecentlyDeleted: undefined;
    Sync: undefined;
    Backup: undefined;
    Help: undefined;
    LargeType: { itemId: string; lineIndex: number };
    QrCode: { itemId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

/** Returns the navigation object of the current screen, typed with the stack's routes. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
    return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
