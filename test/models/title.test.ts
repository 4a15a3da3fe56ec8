import { splitFirstLine } from "@/models/title";

test("a first line that names the note is offered as its title", () => {
    expect(splitFirstLine(" Router \nhunter2 ")).toEqual({ title: "Router", text: "hunter2 " });
});

test.each([
    ["the only line", "hunter2"],
    ["a line with nothing under it", "hunter2\n \n"],
    ["an empty line", "\nhunter2"],
    ["a field", "Password: hunter2\nUsername: admin"],
    ["a line of 101 characters", `${"x".repeat(101)}\nhunter2`],
])("%s is not offered", (_name, text) => {
    expect(splitFirstLine(text)).toBeNull();
});
