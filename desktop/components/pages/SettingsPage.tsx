import type { ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";
import { useRunAction } from "@/hooks/use-run-action";
import { useSetting } from "@/hooks/use-setting";
import { useTagChanges } from "@/hooks/use-tag-changes";

import { useNavigation } from "../../context/navigation-context";
import { useTheme } from "../../context/theme-context";
import { useConfirm } from "../ui/confirm";
import { Segments } from "../ui/Fields";
import { Row, RowGroup } from "../ui/Rows";
import { usePromptTag } from "../ui/tag-prompt";
import { OtherPasswordsNotice } from "./Notices";
import { Page } from "./Page";

const THEME_OPTIONS = [
    { value: "system", label: "System" },
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
] as const;

const PROJECT_EXPLANATION = "Recent and search stay inside the project’s tag, and new notes receive it.";

/** The theme, the lock password, the project, and the way to Duplicates. */
export function SettingsPage(): ReactNode {
    const { setting, changeSetting } = useTheme();
    const { showView } = useNavigation();
    const { openPrompt } = usePromptController();
    const { setProject } = useTagChanges(useConfirm());
    const promptTag = usePromptTag();
    const runAction = useRunAction();
    const hasPassword = Boolean(useSetting("lockVerifier"));
    const project = useSetting("activeProject");

    async function chooseProject(): Promise<void> {
        const name = await promptTag({
            title: "Set a project",
            message: PROJECT_EXPLANATION,
            submitLabel: "Set project",
        });
        if (name !== null) {
            await setProject(name);
        }
    }

    return (
        <Page title="Settings">
            <RowGroup label="Appearance">
                <Row icon="moon" label="Theme">
                    <Segments label="Theme" options={THEME_OPTIONS} value={setting} onChange={changeSetting} />
                </Row>
            </RowGroup>
            <RowGroup label="Lock" footnote="A forgotten password cannot be recovered.">
                <Row
                    icon="lock"
                    label="Lock password"
                    value={hasPassword ? "Set" : "Not set"}
                    onClick={() => openPrompt({ type: "password", mode: hasPassword ? "change" : "set" })}
                />
            </RowGroup>
            <OtherPasswordsNotice />
            <RowGroup label="Project" footnote={PROJECT_EXPLANATION}>
                <Row
                    icon="project"
                    label="Project"
                    value={project ?? "None"}
                    onClick={() => runAction(chooseProject)}
                />
                {project && (
                    <Row icon="remove" label="Clear project" onClick={() => runAction(() => setProject(null))} />
                )}
            </RowGroup>
            <RowGroup label="Notes">
                <Row
                    icon="duplicates"
                    label="Duplicates"
                    description="Notes with the same link or text"
                    onClick={() => showView({ name: "duplicates" })}
                />
            </RowGroup>
        </Page>
    );
}
