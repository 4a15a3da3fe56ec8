import { openSetting, saveNote } from "../app-page";

export const DUPLICATES_SCENES = {
    duplicates: [
        {},
        (page) => saveNote(page, "How SQLite plans a query\nhttps://sqlite.example.org/planner", "dev"),
        (page) => saveNote(page, "Query planning\nhttps://sqlite.example.org/planner?utm_source=feed", "unread sql"),
        (page) => saveNote(page, "git log --oneline --graph", "git"),
        (page) => saveNote(page, "git log --oneline --graph", "work"),
        (page) => openSetting(page, "Duplicates"),
    ],
    "duplicates-empty": [{}, (page) => openSetting(page, "Duplicates")],
};
