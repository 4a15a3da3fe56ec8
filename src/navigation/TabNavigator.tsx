import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect, type ReactNode } from "react";

import { useServices } from "@/context/services-context";
import { DueScreen } from "@/screens/due/DueScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { TagsScreen } from "@/screens/tags/TagsScreen";
import { TimelineScreen } from "@/screens/timeline/TimelineScreen";

import type { StackScreenProps, TabRoutes } from "@/routing/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

/** The five tabs. As the root of the stack, it also opens an editor for each incoming share. */
export function TabNavigator({ navigation }: StackScreenProps<"Tabs">): ReactNode {
    const { shareInbox } = useServices();
    // `push` stacks a new editor over an open one, so a share never replaces a draft.
    useEffect(
        () => shareInbox.subscribe((sharedText) => navigation.push("Editor", { sharedText })),
        [shareInbox, navigation],
    );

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
