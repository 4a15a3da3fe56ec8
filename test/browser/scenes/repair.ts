import { waitForText } from "../scene-steps";

export const REPAIR_SCENES = {
    "database-failure": [
        {},
        (page) =>
            page.evaluate(async () => {
                const file = await (await navigator.storage.getDirectory()).getFileHandle("tagleaf-a-own.sqlite");
                await new Blob(["not a database ".repeat(100)]).stream().pipeTo(await file.createWritable());
            }),
        (page) => page.reload(),
        (page) => waitForText(page, "Could not open your notes"),
    ],
};
