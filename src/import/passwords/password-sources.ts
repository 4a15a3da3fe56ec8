import { normalizeFieldName } from "../readers/records";

const FIELD_ROLES = [
    "signature",
    "title",
    "url",
    "username",
    "notes",
    "verbatim",
    "directory",
    "tags",
    "createdDate",
    "updatedDate",
    "ignored",
] as const;

/**
 * How one password manager lays out a CSV row. Each role lists column names. `signature` columns are all present in
 * the source's header. `verbatim` columns already hold `label: value` lines. `ignored` ones hold no value that the
 * user entered. Any other column becomes a labelled line.
 */
export interface PasswordSource extends Record<(typeof FIELD_ROLES)[number], readonly string[]> {
    name: string;
    /** Splits a cell that holds several sites. */
    urlSeparator?: RegExp;
    /** Values of the site column that stand for none. */
    urlPlaceholders?: readonly string[];
    /** The site of a row that holds the browser's own keys, not a login. */
    internalUrl?: string;
    directorySeparator: RegExp;
    /** Whether each directory path starts with the name of the whole database. */
    hasRootDirectory?: boolean;
    /** Matches the top-level directory that is the trash. */
    trashPattern?: RegExp;
    /** The values of the `type` column whose notes are a JSON object of fields. */
    jsonNoteTypes?: readonly string[];
    /** Whether a complete row may end after the signature columns. */
    hasShortRows?: boolean;
}

const PASSWORD_WORDS = "passwor[dt]|kennwort|motdepasse|contraseña|wachtwoord|lösenord|hasło|пароль|パスワード|密码";
const PASSWORD_COLUMN_PATTERN = new RegExp(`^(?:login)?(?:${PASSWORD_WORDS}|pass|pwd|senha)$`);
const SECRET_COLUMN_PATTERN = new RegExp(`${PASSWORD_WORDS}|otpauth`);

/** A comma that is followed by another link. Commas also occur inside links. */
const URL_SEPARATOR_PATTERN = /,\s*(?=[a-z][a-z\d+.-]*:\/\/)|,\s+/i;

const COMMON_LAYOUT: Omit<PasswordSource, "name"> = {
    signature: [],
    title: ["title", "name", "account"],
    url: ["url", "login_uri", "uri", "website", "site"],
    username: ["username", "login_username", "login name", "login", "user"],
    notes: ["notes", "note", "extra", "comments"],
    verbatim: [],
    directory: ["folder", "group", "grouping", "vault", "category"],
    tags: ["tags"],
    createdDate: ["created"],
    updatedDate: [],
    ignored: ["favorite", "archived"],
    directorySeparator: /\//,
};

/** Describes a source by its differences from the common layout. */
function defineSource(name: string, differences: Partial<PasswordSource>): PasswordSource {
    const source = { ...COMMON_LAYOUT, ...differences, name };
    for (const role of FIELD_ROLES) {
        source[role] = source[role].map(normalizeFieldName);
    }
    return source;
}

export const GENERIC_PASSWORD_SOURCE = defineSource("Passwords", {});

/** The first match wins. */
export const PASSWORD_SOURCES: readonly PasswordSource[] = [
    defineSource("Bitwarden", {
        signature: ["login_password"],
        verbatim: ["fields"],
        directory: ["folder", "collections"],
        ignored: ["favorite", "type", "reprompt", "archivedDate"],
        urlSeparator: URL_SEPARATOR_PATTERN,
        directorySeparator: /[/,]/,
    }),
    defineSource("Firefox passwords", {
        signature: ["formActionOrigin"],
        createdDate: ["timeCreated"],
        updatedDate: ["timePasswordChanged"],
        ignored: ["httpRealm", "formActionOrigin", "guid", "timeLastUsed"],
        internalUrl: "chrome://FirefoxAccounts",
    }),
    defineSource("LastPass", {
        signature: ["extra", "grouping"],
        ignored: ["fav"],
        urlPlaceholders: ["http://", "http://sn"],
        directorySeparator: /\\/,
    }),
    defineSource("KeePassXC", {
        signature: ["Group", "Title"],
        updatedDate: ["Last Modified"],
        ignored: ["Icon"],
        hasRootDirectory: true,
        trashPattern:
            /^(?:recycle bin|papierkorb|corbeille|papelera(?: de reciclaje)?|cestino|lixeira|prullenbak|kosz|корзина|ゴミ箱|回收站)$/i,
    }),
    defineSource("Proton Pass", {
        signature: ["vault", "createTime"],
        createdDate: ["createTime"],
        updatedDate: ["modifyTime"],
        ignored: ["type", "autofillUrls"],
        urlSeparator: URL_SEPARATOR_PATTERN,
        jsonNoteTypes: ["creditcard", "identity"],
    }),
    defineSource("1Password", { signature: ["Favorite", "Archived"] }),
    defineSource("Apple Passwords", { signature: ["Title", "OTPAuth"] }),
    defineSource("Chrome passwords", { signature: ["name", "url", "username", "password"], hasShortRows: true }),
];

/** Returns the one of the normalized `fieldNames` that is exactly a word for "password". */
export function findPasswordField(fieldNames: readonly string[]): string | undefined {
    return fieldNames.find((name) => PASSWORD_COLUMN_PATTERN.test(name));
}

/** Returns whether any of the normalized `fieldNames` may hold a secret, so that the file must be locked. */
export function hasSecretField(fieldNames: readonly string[]): boolean {
    return findPasswordField(fieldNames) !== undefined || fieldNames.some((name) => SECRET_COLUMN_PATTERN.test(name));
}

/** Returns whether `source` gives the normalized field `name` a role. */
export function isKnownField(source: PasswordSource, name: string): boolean {
    return FIELD_ROLES.some((role) => role !== "signature" && source[role].includes(name));
}
