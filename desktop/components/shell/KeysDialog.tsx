import { Fragment, type ReactNode } from "react";

import { useCanEdit } from "../../context/read-only-context";
import { listKeyCaps, READ_ONLY_SHORTCUTS, SHORTCUT_GROUPS, type Shortcut } from "../../shortcuts";
import { Dialog } from "../ui/Dialog";

function ShortcutRow({ shortcut }: { shortcut: Shortcut }): ReactNode {
    return (
        <div>
            <dt>{shortcut.label}</dt>
            <dd>
                {shortcut.keys.map((key, index) => (
                    <Fragment key={key}>
                        {index > 0 && "or"}
                        <kbd>{listKeyCaps(key).join(" ")}</kbd>
                    </Fragment>
                ))}
            </dd>
        </div>
    );
}

/** Lists the keyboard shortcuts that this page has. */
export function KeysDialog({ onClose }: { onClose: () => void }): ReactNode {
    const canEdit = useCanEdit();
    const groups = Object.entries(SHORTCUT_GROUPS).map(([title, shortcuts]) => ({
        title,
        entries: Object.entries<Shortcut>(shortcuts).filter(([name]) => canEdit || READ_ONLY_SHORTCUTS.has(name)),
    }));
    const message = canEdit && "Paste outside a field to start a note. Drop a file on the page to import it.";
    return (
        <Dialog title="Keyboard shortcuts" message={message} isWide onDismiss={onClose}>
            <div className="shortcut-groups">
                {groups
                    .filter(({ entries }) => entries.length > 0)
                    .map(({ title, entries }) => (
                        <section key={title}>
                            <h3 className="section-label">{title}</h3>
                            <dl>
                                {entries.map(([name, shortcut]) => (
                                    <ShortcutRow key={name} shortcut={shortcut} />
                                ))}
                            </dl>
                        </section>
                    ))}
            </div>
        </Dialog>
    );
}
