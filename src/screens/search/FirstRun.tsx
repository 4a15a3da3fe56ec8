import type { ReactNode } from "react";
import { View } from "react-native";

import { NewButton } from "@/components/controls/NewButton";
import { Row } from "@/components/controls/Row";
import { AppLogo } from "@/components/ui/AppLogo";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useStackNavigation } from "@/routing/routes";

import { SearchNotices } from "./SearchNotices";

/** Search while the app holds no note: what it is for, and every way to fill it. */
export function FirstRun(): ReactNode {
    const navigation = useStackNavigation();
    return (
        <ScrollContent>
            <SearchNotices />
            <View className="grow-2" />
            <View className="items-center">
                <AppLogo size={84} />
                <Text variant="title" role="heading" className="mt-5 text-center">
                    Nothing saved yet
                </Text>
                <Text color="secondary" className="mt-2 w-full max-w-80 text-center">
                    Tagleaf keeps links, notes and passwords under your own tags. They stay on this phone.
                </Text>
            </View>
            <View className="mt-6 w-full max-w-120 gap-7 self-center px-3">
                <NewButton />
                <RowGroup>
                    <Row
                        icon="download-outline"
                        tileTone="accent"
                        label="Import"
                        description="Bookmarks, notes or passwords"
                        onPress={() => navigation.navigate("Import", { kind: "notes" })}
                    />
                    <Row
                        icon="refresh-outline"
                        tileTone="success"
                        label="Restore a backup"
                        description="From a Tagleaf file"
                        onPress={() => navigation.navigate("Import", { kind: "appFile" })}
                    />
                    <Row
                        icon="sync-outline"
                        tileTone="lock"
                        label="Sync"
                        description="With your other phone or computer"
                        onPress={() => navigation.navigate("Sync")}
                    />
                </RowGroup>
            </View>
            <View className="grow-3" />
        </ScrollContent>
    );
}
