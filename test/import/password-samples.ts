/** Every sample holds one live login with these values. The password has what CSV and trimming could damage. */
export const SECRET = ' Tr0ub,"4;dor ';
export const LOGIN_TEXT = `Site: https://mail.example.com/\nUsername: ada\nPassword: ${SECRET}`;
export const CREATED_AT = "2024-05-01T14:00:00.000Z";

const SITE = "https://mail.example.com/";
const SECONDS = Date.parse(CREATED_AT) / 1000;

/** Builds a CSV file from a header line and rows of cells. */
export function buildCsv(header, ...rows) {
    const lines = rows.map((cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join());
    return `${[header, ...lines].join("\n")}\n`;
}

/** `title`, `tags` and `otherLines`, which follow `LOGIN_TEXT`, are the expected ones. */
export const PASSWORD_SAMPLES = [
    {
        sourceName: "Chrome passwords",
        content: buildCsv("name,url,username,password,note", ["Mail", SITE, "ada", SECRET]).trimEnd(),
    },
    {
        sourceName: "Firefox passwords",
        content: buildCsv("url,username,password,httpRealm,formActionOrigin,guid,timeCreated,timeLastUsed", [
            SITE,
            "ada",
            SECRET,
            "",
            SITE,
            "{1}",
            SECONDS * 1000,
            1,
        ]),
        title: "mail.example.com",
        isDated: true,
    },
    {
        sourceName: "Apple Passwords",
        content: buildCsv("Title,URL,Username,Password,Notes,OTPAuth", [
            "Mail",
            SITE,
            "ada",
            SECRET,
            "One\nTwo",
            "otpauth://x",
        ]),
        otherLines: ["One-time code: otpauth://x", "One", "Two"],
    },
    {
        sourceName: "Bitwarden",
        content: buildCsv(
            "folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp",
            [
                "Work/Old Job",
                1,
                "login",
                "Mail",
                "Note",
                "PIN: 12",
                0,
                `${SITE},https://b.com/?a,b`,
                "ada",
                SECRET,
                "SEED",
            ],
        ),
        otherLines: ["Other site: https://b.com/?a,b", "One-time code: SEED", "PIN: 12", "Note"],
        tags: ["login", "work", "old-job"],
    },
    {
        sourceName: "Bitwarden",
        content: JSON.stringify({
            encrypted: false,
            folders: [{ id: "f1", name: "Work/Old Job" }],
            items: [
                {
                    type: 1,
                    name: "Mail",
                    notes: null,
                    folderId: "f1",
                    creationDate: CREATED_AT,
                    fields: [{ name: "PIN", value: "12" }],
                    passwordHistory: [{ password: "older" }],
                    login: { uris: [{ match: null, uri: SITE }], username: "ada", password: SECRET, totp: null },
                },
            ],
        }),
        otherLines: ["PIN: 12", "Previous password: older"],
        tags: ["login", "work", "old-job"],
        isDated: true,
    },
    {
        sourceName: "1Password",
        content: buildCsv("Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes", [
            "Mail",
            SITE,
            "ada",
            SECRET,
            "",
            true,
            true,
            "a;b",
            "",
        ]),
        tags: ["login", "a", "b", "archived"],
    },
    {
        sourceName: "LastPass",
        content: buildCsv("url,username,password,totp,extra,name,grouping,fav", [
            SITE,
            "ada",
            SECRET,
            "",
            "Note",
            "Mail",
            "Work\\Old Job",
            0,
        ]),
        otherLines: ["Note"],
        tags: ["login", "work", "old-job"],
    },
    {
        sourceName: "KeePassXC",
        content: buildCsv("Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created", [
            "Root/Work",
            "Mail",
            "ada",
            SECRET,
            SITE,
            "",
            "",
            0,
            CREATED_AT,
            CREATED_AT,
        ]),
        tags: ["login", "work"],
        isDated: true,
    },
    {
        sourceName: "Proton Pass",
        content: buildCsv("type,name,url,email,username,password,note,totp,createTime,modifyTime,vault", [
            "login",
            "Mail",
            `${SITE}, https://b.com/`,
            "ada@e.com",
            "ada",
            SECRET,
            "",
            "",
            SECONDS,
            SECONDS,
            "Personal",
        ]),
        otherLines: ["Other site: https://b.com/", "Email: ada@e.com"],
        tags: ["login", "personal"],
        isDated: true,
    },
    {
        sourceName: "Passwords",
        content: buildCsv("Account,Login Name,Passwort,Web Site,Security Question", [
            "Mail",
            "ada",
            SECRET,
            SITE,
            "Rex",
        ]),
        otherLines: ["Security question: Rex"],
    },
];
