import { useState, type ReactNode } from "react";

import { Row } from "@/components/controls/Row";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { TextButton } from "@/components/controls/TextButton";
import { LockSettings } from "@/components/lock/LockSettings";
import { TagPrompt } from "@/components/tag/TagPrompt";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme-context";
import { useDateFormatter } from "@/context/today-context";
import { useDeletedEntryCount } from "@/hooks/use-deleted-entries";
import { useRunAction } from "@/hooks/use-run-action";
import { useSetting } from "@/hooks/use-setting";
import { useTagActions } from "@/actions/use-tag-actions";
import { formatNumber } from "@/models/text";
import { useStackNavigation } from "@/routing/routes";

import packageManifest from "../../../package.json";

const THEME_OPTIONS = [
    { value: "system", label: "System" },
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
] as const;

/** Theme, lock password, project, and the ways to the data screens and Help. */
export function SettingsScreen(): ReactNode {
    const [isChoosingProject, setIsChoosingProject] = useState(false);
    const navigation = useStackNavigation();
    const theme = useTheme();
    const dates = useDateFormatter();
    const runAction = useRunAction();
    const tagActions = useTagActions();

    const project = useSetting("activeProject");
    const lastSyncAt = useSetting("lastSyncAt");
    const deletedCount = useDeletedEntryCount();

    return (
        <Screen title="Settings">
            <ScrollContent>
                <SectionLabel label="Theme" />
                <SegmentedControl
                    label="Theme"
                    options={THEME_OPTIONS}
                    value={theme.setting}
                    onChange={(setting) => runAction(() => theme.changeSetting(setting))}
                />
                <LockSettings />
                <RowGroup label="Notes">
                    <Row
                        icon="briefcase-outline"
                        label={project ? `Project: ${project}` : "Project"}
                        value={project === null ? "None" : undefined}
                        trailing={
                            project && (
                                <TextButton
                                    label="Clear"
                                    onPress={() => runAction(() => tagActions.setProject(null))}
                                />
                            )
                        }
                        onPress={() => setIsChoosingProject(true)}
                    />
                    <Row icon="copy-outline" label="Duplicates" onPress={() => navigation.navigate("Duplicates")} />
                    <Row
                        icon="trash-outline"
                        label="Recently deleted"
                        value={deletedCount > 0 ? formatNumber(deletedCount) : undefined}
                        onPress={() => navigation.navigate("RecentlyDeleted")}
                    />
                </RowGroup>
                <RowGroup label="Your data">
                    <Row
                        icon="sync-outline"
                        label="Sync"
                        value={lastSyncAt ? dates.formatDaysAgo(lastSyncAt) : undefined}
                        onPress={() => navigation.navigate("Sync")}
                    />
                    <Row icon="archive-outline" label="Backup & Import" onPress={() => navigation.navigate("Backup")} />
                </RowGroup>
                <RowGroup label="About">
                    <Row icon="help-circle-outline" label="Help" onPress={() => navigation.navigate("Help")} />
                </RowGroup>
                <Text variant="meta" color="muted" className="pt-6 text-center">
                    {`Tagleaf ${packageManifest.version} · Free and open source\nNo account, no ads, no tracking`}
                </Text>
            </ScrollContent>
            {isChoosingProject && (
                <TagPrompt
                    title="Project"
                    message="Search and Recent stay inside this tag, and new notes get it."
                    submitLabel="Set project"
                    initialName={project ?? ""}
                    onSubmit={tagActions.setProject}
                    onClose={() => setIsChoosingProject(false)}
                />
            )}
        </Screen>
    );
}
