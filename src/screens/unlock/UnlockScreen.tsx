import type { ReactNode } from "react";

import { useOpenPrompt } from "@/context/lock-context";

import { NewPasswordView } from "./NewPasswordView";
import { TitleView } from "./TitleView";
import { UnifyPasswordsView } from "./UnifyPasswordsView";
import { UnlockView } from "./UnlockView";

/** Shows the open lock prompt. `LockPromptRouter` keeps this screen on the stack for as long as there is one. */
export function UnlockScreen(): ReactNode {
    const prompt = useOpenPrompt();
    if (prompt === null) {
        return null;
    }
    const { id, request } = prompt;
    switch (request.type) {
        case "unlock":
            return <UnlockView key={id} prompt={{ ...prompt, request }} />;
        case "password":
            return <NewPasswordView key={id} prompt={{ ...prompt, request }} />;
        case "title":
            return <TitleView key={id} prompt={{ ...prompt, request }} />;
        case "unify-passwords":
            return <UnifyPasswordsView key={id} prompt={prompt} />;
    }
}
