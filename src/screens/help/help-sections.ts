import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/models/item-tile";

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
        icon: "checkbox-outline",
        title: "Notes",
        paragraphs: [
            "A note is plain text. A line that starts with “- [ ]” becomes a checkbox. A command, a path, or a line such as “Room: 412” gets its own Copy.",
            "Pin a note to keep it above Recent. A note tagged “unread” has Mark read.",
        ],
        example: "In the editor, tap the checkbox above the keyboard to start a list.",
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
            "A locked note shows only after your password, and hides again when you leave the app. Its title, tags and dates stay visible, so you can still find it.",
            "Settings can turn on unlocking with your face or fingerprint. Your password always works, and is asked for every 14 days so that you remember it.",
            "Copy on a locked note’s row takes its “Password:” line. With a “Network:” line too, Show as QR code lets a guest join your Wi-Fi.",
            "A forgotten password cannot be recovered. The notes locked with it stay unreadable.",
        ],
        example: "Save your Wi-Fi password under “wifi home” and turn on Lock.",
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
            "In Tags, the dots beside a tag rename it or remove it from all notes. In Search, Select lets you tag or delete many notes at once. Duplicates, in Settings, merges notes with the same link or text.",
            "Deleted notes wait in Settings, under Recently deleted, for 30 days. What an edit replaced stays as long under the note’s Earlier versions.",
        ],
        example: "Rename “recipes” to “recipe” to merge the two tags.",
    },
    {
        icon: "sync-outline",
        title: "Sync",
        paragraphs: [
            "Two devices on the same Wi-Fi end up with the same notes after one scan. The transfer is encrypted and goes directly between them.",
            "Renamed tags, pins and Mark done from both devices all hold. If a note was edited on both, the later edit is used and the other waits on its own device, where Search offers to review it: keep one, or combine them.",
        ],
        example: "In Settings, open Sync on both. Choose Receive on one and Send on the other.",
    },
    {
        icon: "shield-checkmark-outline",
        tone: "success",
        title: "Backup and export",
        paragraphs: [
            "Tagleaf is left out of cloud backups. In Settings, open Backup & Import and turn on “Keep a copy in a folder”. Tagleaf then saves and checks a copy after your changes, and keeps 7 daily and 4 weekly ones.",
            "A folder on this phone is lost with the phone, so sync or export now and then. The file is plain text that any editor opens, and locked notes stay encrypted in it.",
            "If the file that holds your notes is ever damaged, Tagleaf stops saving and offers Repair, which keeps every note that it can read.",
        ],
        example: "To restore, or to undo a wrong edit, choose Import app file and pick a copy.",
    },
    {
        icon: "download-outline",
        title: "Moving in",
        paragraphs: [
            "Backup & Import, in Settings, takes bookmarks, notes from apps such as Google Keep and Evernote, Markdown files, and passwords. Folders and labels become tags.",
            "Passwords are locked as they come in, and their names stay visible. Delete the exported file afterward: it is not encrypted.",
            "For 30 days, Undo removes what an import added, except the notes that you have edited.",
        ],
        example: "Export your passwords from Chrome, then choose Import notes or passwords.",
    },
    {
        icon: "desktop-outline",
        title: "On a computer",
        paragraphs: [
            "Tagleaf also runs on a computer, where you can edit and sync as you do here.",
            "Only to read your notes, choose Export for desktop in Backup & Import. It makes one web page that opens in any browser with no internet.",
        ],
        example: "Open Sync on the computer, then choose Send here and scan its code.",
    },
];
