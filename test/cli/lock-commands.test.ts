import { LOCK_COMMANDS } from "../../dev/cli/lock-commands";
import { addItem, openTestStore } from "../support/store";

let store;
let item;
beforeEach(async () => {
    store = await openTestStore();
    item = await addItem(store, "hunter2", "wifi");
});
afterEach(() => store.close());

function runCommand(name, options) {
    const getOption = (optionName) => options[optionName];
    return LOCK_COMMANDS[name]({ store, getArgument: () => item.id, getOption, findOption: getOption });
}

test("lock --title gives the note a visible title", async () => {
    expect(await runCommand("lock", { password: "password", title: "Router" })).toMatchObject({
        title: "Router",
        text: "",
    });
});

test("change-password moves the locked notes and counts them", async () => {
    await runCommand("lock", { password: "password" });

    const output = await runCommand("change-password", { password: "password", "new-password": "new password" });

    expect(output).toEqual({ itemCount: 1 });
    expect(await runCommand("unlock", { password: "new password" })).toEqual({ text: "hunter2" });
});
