/** The question that precedes a destructive action. */
export interface Confirmation {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
}

/** Asks the user, and resolves to whether they agreed. The phone and the desktop each supply one. */
export type Confirm = (confirmation: Confirmation) => Promise<boolean>;
