import type { ComponentProps, ReactNode } from "react";

import { Icon, type IconName } from "./Icon";

interface ButtonProps extends ComponentProps<"button"> {
    variant?: "primary" | "secondary" | "plain";
    icon?: IconName;
}

/** A button with a text label. */
export function Button({ variant = "secondary", icon, children, ...props }: ButtonProps): ReactNode {
    return (
        <button type="button" className={`button ${variant}`} {...props}>
            {icon && <Icon name={icon} />}
            {children}
        </button>
    );
}

/** A button that shows only a glyph. `label` is its accessible name and its tooltip. */
export function IconButton({
    icon,
    label,
    ...props
}: ComponentProps<"button"> & { icon: IconName; label: string }): ReactNode {
    return (
        <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
            <Icon name={icon} />
        </button>
    );
}
