import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { useEditorLaunch } from "@/actions/use-editor-launch";
import { useServices } from "@/context/services-context";
import { useBiometricKeyCleanup } from "@/hooks/use-biometric-setting";
import { DueScreen } from "@/screens/due/DueScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { TagsScreen } from "@/screens/tags/TagsScreen";
import { TimelineScreen } from "@/screens/timeline/TimelineScreen";

import type { TabRoutes } from "@/routing/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

/** The five tabs. As the root of the stack, it also opens the editor for stored drafts and incoming shares. */
export function TabNavigator(): ReactNode {
    useEditorLaunch();
    useBiometricKeyCleanup(useServices().biometrics);

    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            <Tab.Screen name="Search" component={SearchScreen} />
            <Tab.Screen name="Tags" component={TagsScreen} />
            <Tab.Screen name="Due" component={DueScreen} />
            <Tab.Screen name="Timeline" component={TimelineScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}
