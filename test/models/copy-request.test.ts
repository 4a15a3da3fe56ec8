import { buildBlockCopy, buildRowCopy } from "@/models/copy-request";
import { parseLine } from "@/models/note-lines";

test("a row copies the Password value as a secret, and says so", () => {
    const request = buildRowCopy("Username: admin\nPassword: p4ss ", false);
    expect(request).toEqual({ text: "p4ss ", isSecret: true, message: "Password copied" });
});

test("a row copies a command without its prompt and its explanation", () => {
    expect(buildRowCopy("$ make all\nBuilds everything.", false).text).toBe("make all");
});

test("a row copies all of several commands", () => {
    expect(buildRowCopy("git fetch\ngit rebase", false).text).toBe("git fetch\ngit rebase");
});

test("a row copies every character of a locked text that looks like a command", () => {
    expect(buildRowCopy("$ ecret ", true)).toMatchObject({ text: "$ ecret ", isSecret: true });
});

test.each([
    ["Username: admin", true, true],
    ["Username: admin", false, false],
    ["PIN: 1234", false, true],
])("the field %j with isLocked %j has isSecret %j", (line, isLocked, isSecret) => {
    expect(buildBlockCopy(parseLine(line), isLocked).isSecret).toBe(isSecret);
});
