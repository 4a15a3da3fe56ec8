import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/tones";

export interface HelpSection {
    icon: IconName;
    tone?: Tone;
    title: string;
    paragraphs: string[];
    example: string;
}

export const HELP_SECTIONS: HelpSection[] = [
    {
        icon: "search-outline",
        title: "Searching",
        paragraphs: [
            "Type a tag to see its notes, and add more tags to narrow the list. When no tag matches, Tagleaf searches inside your notes. Case and accents do not matter.",
            "The microphone works only where your phone can recognize your language offline. If it cannot, a tap on the microphone says why.",
            "Swipe a note sideways to copy it, or hold it for more.",
        ],
        example: "“recipe chicken” finds the notes that have both tags.",
    },
    {
        icon: "share-outline",
        title: "Saving from other apps",
        paragraphs: [
            "Share a link or some text and choose Tagleaf. It suggests the tags that you used for that site before, and tells you if you already have the link.",
        ],
        example: "In your browser, tap Share, then Tagleaf, a tag and Save.",
    },
    {
        icon: "lock-closed",
        tone: "lock",
        title: "Locking",
        paragraphs: [
            "A locked note shows only after your password, and hides again when you leave the app. Its tags and dates stay visible, so you can still find it.",
            "A forgotten password cannot be recovered. The notes locked with it stay unreadable.",
        ],
        example: "Save your Wi-Fi password under “wifi home” and turn on Lock this note.",
    },
    {
        icon: "alarm-outline",
        tone: "due",
        title: "Reminders",
        paragraphs: [
            "Tap the calendar in the Tags field and pick a month. From that month the note is listed under Due until you mark it done. There is no alert or sound.",
            "Next month postpones a reminder. Finished ones wait under Done, where you can reopen them.",
        ],
        example: "The tag “due:2027-03” lists a note from March 2027.",
    },
    {
        icon: "briefcase-outline",
        title: "Projects",
        paragraphs: [
            "A project keeps one tag active. Search and Recent stay inside it, and new notes get it. Tags, Due and Timeline still show everything, and “Search outside the project” widens one search.",
        ],
        example: "In Tags, hold “work” to make it the project. Tap its chip in Search to clear it.",
    },
    {
        icon: "pricetags-outline",
        title: "Tidying up",
        paragraphs: [
            "In Tags, the dots beside a tag rename it or remove it from all notes. In Search, Select lets you tag or delete many notes at once.",
            "Deleted notes wait in Settings, under Recently deleted, for 30 days.",
        ],
        example: "Rename “recipes” to “recipe” to merge the two tags.",
    },
    {
        icon: "sync-outline",
        title: "Sync",
        paragraphs: [
            "Two phones on the same Wi-Fi end up with the same notes after one scan. The transfer is encrypted and goes directly between them.",
            "If a note changed on both, the later edit wins and the other goes to Recently deleted.",
        ],
        example: "In Settings, open Sync on both. Choose Receive on one and Send on the other.",
    },
    {
        icon: "archive-outline",
        title: "Export and import",
        paragraphs: [
            "Tagleaf is left out of cloud backups, so export now and then. The file is plain text that any editor opens, and locked notes stay encrypted in it.",
            "You can import that file, or bookmarks from a browser or a read-later service. Folder names become tags.",
        ],
        example: "On a new phone, open Backup & Import and choose Import app file.",
    },
    {
        icon: "desktop-outline",
        title: "On a computer",
        paragraphs: [
            "Export for desktop makes one web page with your notes inside. It opens in any browser with no internet, and can search, copy and unlock.",
        ],
        example: "Send the page to your computer, double-click it and press / to search.",
    },
];
