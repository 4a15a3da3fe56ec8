import { findFieldValue, parseLine } from "@/models/note-lines";

test.each([
    ["- [ ] Limes", { text: "Limes", isChecked: false, isIndented: false }],
    ["- [x] Limes", { text: "Limes", isChecked: true }],
    ["* [X] Limes", { text: "Limes", isChecked: true }],
    ["  - [ ] Limes", { text: "Limes", isIndented: true }],
    ["- [ ]", { text: "" }],
    ["- [ ] git push --force", { text: "git push --force" }],
])("%j is a checkbox", (line, expected) => {
    expect(parseLine(line)).toMatchObject({ kind: "checkbox", ...expected });
});

test.each([
    ["sudo systemctl restart api", "sudo systemctl restart api"],
    ["  $ make all", "make all"],
    ["docker build .", "docker build ."],
    ['git commit -m "Fix: the build."', 'git commit -m "Fix: the build."'],
])("%j is a command", (line, value) => {
    expect(parseLine(line)).toEqual({ kind: "command", value });
});

test.each([
    ["Username: admin", "Username", "admin"],
    ["Site: https://a.example/x", "Site", "https://a.example/x"],
    ["Address: 12 Long Lane, London E1 6AN", "Address", "12 Long Lane, London E1 6AN"],
    ["One-time code: 123 456", "One-time code", "123 456"],
    ["Пароль: ёлка42", "Пароль", "ёлка42"],
    ["密码：abc123", "密码", "abc123"],
    ["Password:  a: b ", "Password", " a: b "],
    ["Password: correct horse battery staple.", "Password", "correct horse battery staple."],
])("%j is a field", (line, label, value) => {
    expect(parseLine(line)).toMatchObject({ kind: "field", label, value });
});

test.each([
    "One thing matters: fold the flour in by hand",
    "Note: the door sticks.",
    "There is only one rule: never",
    "Ingredients:",
    "Meet at 10:30",
    "https://a.example/x",
    "python is a good language.",
    "$ 20 for lunch",
    "- [link](https://a.example)",
])("%j is text", (line) => {
    expect(parseLine(line).kind).toBe("text");
});

test("the first Password field is found, in any letter case", () => {
    expect(findFieldValue("Old password: a\nPASSWORD: b\nPassword: c", "password")).toBe("b");
});

test("a text with no such field has no value", () => {
    expect(findFieldValue("The password: is in the safe, as always", "password")).toBeNull();
});
