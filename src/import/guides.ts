/** What the user set out to import. It chooses the guide only: any file is read as what it is. */
export type ImportIntent = "appFile" | "bookmarks" | "notes";

/** How to get an export out of one app. */
export interface SourceGuide {
    name: string;
    steps: string;
}

export interface ImportGuide {
    title: string;
    message: string;
    sections: readonly { label: string; sources: readonly SourceGuide[] }[];
}

const NOTE_GUIDES: readonly SourceGuide[] = [
    { name: "Google Keep", steps: "Export Keep at takeout.google.com as a .zip file." },
    { name: "Apple Notes, Obsidian, Joplin", steps: "Export as Markdown, and zip the folder." },
    { name: "Bear", steps: "Back up your notes, and choose the .bear2bk file." },
    { name: "Evernote", steps: "Export a notebook as an .enex file." },
    { name: "Simplenote, Standard Notes", steps: "Export or download a decrypted backup, and choose its .zip file." },
    { name: "AIS, text files", steps: "Choose the export, one text file, or a .zip of several." },
];

const PASSWORD_GUIDES: readonly SourceGuide[] = [
    { name: "Chrome, Firefox, Safari, Apple Passwords", steps: "Export the passwords as CSV." },
    { name: "1Password, LastPass, KeePassXC, Proton Pass", steps: "Export as CSV." },
    { name: "Bitwarden", steps: "Export the vault as .json or .csv, without encryption." },
];

const BROWSER_GUIDES: readonly SourceGuide[] = [
    { name: "Chrome, Edge, Firefox, Opera, Vivaldi", steps: "In the bookmark manager, export as HTML." },
    { name: "Safari", steps: "Export your bookmarks or browsing data. Only the bookmarks are read." },
];

const SERVICE_GUIDES: readonly SourceGuide[] = [
    {
        name: "Pocket, Instapaper, Raindrop.io, Pinboard",
        steps: "Choose the export as it came: HTML, CSV, JSON or ZIP.",
    },
    { name: "Readwise Reader, Omnivore, wallabag and more", steps: "Any CSV or JSON file with a link column works." },
    { name: "OneTab, XBEL, a list of links", steps: "Save the list as a text file, with one link on each line." },
];

export const IMPORT_GUIDES: Record<ImportIntent, ImportGuide> = {
    appFile: {
        title: "Restore from a Tagleaf file",
        message: "It is merged with the notes that are here. You see a preview before anything changes.",
        sections: [
            {
                label: "Files that work",
                sources: [
                    {
                        name: "An export or an automatic backup",
                        steps: "Locked notes open with the password that they had.",
                    },
                    { name: "An export for desktop", steps: "The page holds the same notes." },
                    {
                        name: "Notes that you typed",
                        steps: "Start each with “#” and its tags, and put “---” between them.",
                    },
                ],
            },
        ],
    },
    bookmarks: {
        title: "Bring your bookmarks",
        message: "Folders become tags. You see a preview before anything changes, and you can undo it for 30 days.",
        sections: [
            { label: "Browsers", sources: BROWSER_GUIDES },
            { label: "Services and lists", sources: SERVICE_GUIDES },
        ],
    },
    notes: {
        title: "Move in from another app",
        message: "Passwords are locked as they come in. You see a preview first, and you can undo it for 30 days.",
        sections: [
            { label: "Notes", sources: NOTE_GUIDES },
            { label: "Passwords", sources: PASSWORD_GUIDES },
            { label: "Bookmarks", sources: [...BROWSER_GUIDES, ...SERVICE_GUIDES] },
        ],
    },
};
