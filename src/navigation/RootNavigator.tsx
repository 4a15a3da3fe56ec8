import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/context/theme-context";
import { BackupScreen } from "@/screens/backup/BackupScreen";
import { DetailScreen } from "@/screens/detail/DetailScreen";
import { DuplicatesScreen } from "@/screens/duplicates/DuplicatesScreen";
import { EditorScreen } from "@/screens/editor/EditorScreen";
import { HelpScreen } from "@/screens/help/HelpScreen";
import { ImportScreen } from "@/screens/import/ImportScreen";
import { RepairScreen } from "@/screens/repair/RepairScreen";

import { ConflictsScreen } from "@/screens/conflicts/ConflictsScreen";
import { EarlierVersionsScreen } from "@/screens/history/EarlierVersionsScreen";
import { HistoryEntryScreen } from "@/screens/history/HistoryEntryScreen";
import { LargeTypeScreen } from "@/screens/large-type/LargeTypeScreen";
import { QrCodeScreen } from "@/screens/qr-code/QrCodeScreen";
import { RecentlyDeletedScreen } from "@/screens/recently-deleted/RecentlyDeletedScreen";
import { SyncScreen } from "@/screens/sync/SyncScreen";
import { LockPromptRouter } from "@/screens/unlock/LockPromptRouter";
import { UnlockScreen } from "@/screens/unlock/UnlockScreen";

import type { StackRoutes } from "@/routing/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

/** The stack of all screens. */
export function RootNavigator(): ReactNode {
    const { scheme, colors } = useTheme();
    const isMotionReduced = useReducedMotion();
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

    // The modal screens are pushed rather than presented: iOS cannot open a share sheet while it dismisses a modal.
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Detail" component={DetailScreen} />
                <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
                <Stack.Screen name="EarlierVersions" component={EarlierVersionsScreen} />
                <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
                <Stack.Screen name="Conflicts" component={ConflictsScreen} />
                <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
                <Stack.Screen name="Sync" component={SyncScreen} />
                <Stack.Screen name="Backup" component={BackupScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
                <Stack.Screen name="Help" component={HelpScreen} />
                <Stack.Screen name="Repair" component={RepairScreen} />
                <Stack.Group
                    screenOptions={{
                        animation: isMotionReduced ? "fade" : "slide_from_bottom",
                        animationDuration: 280,
                        gestureEnabled: false,
                    }}
                >
                    <Stack.Screen name="Editor" component={EditorScreen} />
                    <Stack.Screen name="Unlock" component={UnlockScreen} />
                    <Stack.Screen name="LargeType" component={LargeTypeScreen} />
                    <Stack.Screen name="QrCode" component={QrCodeScreen} />
                </Stack.Group>
            </Stack.Navigator>
            <LockPromptRouter />
        </NavigationContainer>
    );
}
