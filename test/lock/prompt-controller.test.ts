import { createPromptController } from "@/lock/prompt-controller";

const REQUEST = { type: "title", text: "PIN 1234" };
const RESULT = { status: "title-chosen", title: "Bank" };

let controller;
beforeEach(() => (controller = createPromptController()));

test("the caller gets the result that finishes the prompt", async () => {
    const result = controller.openPrompt(REQUEST);
    controller.getPrompt().finish(RESULT);
    expect(await result).toEqual(RESULT);
});

test("Cancel aborts the work under way", () => {
    void controller.openPrompt(REQUEST);
    const prompt = controller.getPrompt();
    prompt.cancel();
    expect(prompt.signal.aborted).toBe(true);
});

test("a second prompt cancels the first", async () => {
    const firstResult = controller.openPrompt(REQUEST);
    void controller.openPrompt(REQUEST);
    expect(await firstResult).toEqual({ status: "canceled" });
});

test("a late result of an ended prompt does not close the next one", () => {
    void controller.openPrompt(REQUEST);
    const firstPrompt = controller.getPrompt();
    void controller.openPrompt({ type: "unify-passwords" });
    firstPrompt.finish(RESULT);
    expect(controller.getPrompt().request).toEqual({ type: "unify-passwords" });
});

test("a redirected prompt answers the same caller, and the former one no longer does", async () => {
    const result = controller.openPrompt(REQUEST);
    const firstPrompt = controller.getPrompt();
    firstPrompt.redirect({ type: "password", mode: "forgot" });
    firstPrompt.cancel();
    controller.getPrompt().finish(RESULT);
    expect(await result).toEqual(RESULT);
});
