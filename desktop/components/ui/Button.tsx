import type { ComponentProps, MouseEvent, ReactNode } from "react";

import type { DesktopIconName } from "../../icons";
import { formatShortcut, type ShortcutName } from "../../shortcuts";
import { Icon } from "./Icon";

interface PressableProps extends ComponentProps<"button"> {
    /** Set on a control whose click moves nothing, so that quick clicks all count. */
    isRepeatable?: boolean;
}

/** A button that ignores the second click of a double click, which would act on whatever moved under the pointer. */
export function Pressable({ isRepeatable = false, onClick, ...props }: PressableProps): ReactNode {
    function handleClick(event: MouseEvent<HTMLButtonElement>): void {
        if (event.detail > 1 && !isRepeatable) {
            event.preventDefault();
        } else {
            onClick?.(event);
        }
    }
    return <button type="button" onClick={handleClick} {...props} />;
}

function buildTooltip(label: ReactNode, shortcut: ShortcutName | undefined): string {
    return shortcut === undefined ? `${label}` : `${label} (${formatShortcut(shortcut)})`;
}

interface ButtonProps extends PressableProps {
    variant?: "primary" | "secondary" | "plain" | "danger";
    icon?: DesktopIconName;
    /** Named in the tooltip. The caller binds it. */
    shortcut?: ShortcutName;
}

/** A button with a text label. */
export function Button({ variant = "secondary", icon, shortcut, children, ...props }: ButtonProps): ReactNode {
    return (
        <Pressable className={`button ${variant}`} title={shortcut && buildTooltip(children, shortcut)} {...props}>
            {icon && <Icon name={icon} />}
            <span>{children}</span>
        </Pressable>
    );
}

interface IconButtonProps extends PressableProps {
    icon: DesktopIconName;
    /** The accessible name and the tooltip. */
    label: string;
    shortcut?: ShortcutName;
}

/** A button that shows only a glyph. */
export function IconButton({ icon, label, shortcut, ...props }: IconButtonProps): ReactNode {
    return (
        <Pressable className="icon-button" aria-label={label} title={buildTooltip(label, shortcut)} {...props}>
            <Icon name={icon} />
        </Pressable>
    );
}
