import type { ReactNode } from "react";

import type { Tone } from "@/models/item-tile";
import { formatNumber } from "@/models/text";

import type { DesktopIconName } from "../../icons";
import { Pressable } from "./Button";
import { Icon } from "./Icon";

interface RowGroupProps {
    label?: string;
    footnote?: string;
    children: ReactNode;
}

/** A card of rows under a section label. */
export function RowGroup({ label, footnote, children }: RowGroupProps): ReactNode {
    return (
        <div className="row-group">
            {label && <h2 className="section-label">{label}</h2>}
            <div className="card">{children}</div>
            {footnote && <p className="hint">{footnote}</p>}
        </div>
    );
}

interface RowProps {
    icon?: DesktopIconName;
    label: string;
    description?: string;
    value?: string | number;
    /** Makes the whole row a button. */
    onClick?: () => unknown;
    /** A control at the row's end. */
    children?: ReactNode;
}

/** One row of a `RowGroup`. */
export function Row({ icon, label, description, value, onClick, children }: RowProps): ReactNode {
    const content = (
        <>
            {icon && <Icon name={icon} />}
            <span className="row-label">
                {label} {description && <small>{description}</small>}
            </span>{" "}
            {value !== undefined && (
                <span className="row-value">{typeof value === "number" ? formatNumber(value) : value}</span>
            )}
            {children}
        </>
    );
    if (onClick === undefined) {
        return <div className="row">{content}</div>;
    }
    return (
        <Pressable className="row" onClick={() => onClick()}>
            {content}
            <Icon name="forward" />
        </Pressable>
    );
}

interface NoticeProps {
    icon: DesktopIconName;
    tone: Tone;
    title?: string;
    message?: ReactNode;
    /** Its buttons. */
    children?: ReactNode;
}

/** A tinted card that states one fact. */
export function Notice({ icon, tone, title, message, children }: NoticeProps): ReactNode {
    return (
        <div className="notice" data-tone={tone}>
            <Icon name={icon} />
            <div className="notice-text">
                {title && <strong>{title}</strong>} {message}
            </div>
            {children && <div className="notice-actions">{children}</div>}
        </div>
    );
}
