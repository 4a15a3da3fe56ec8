import { applyTagInput, completeTagInput } from "@/models/tag-input";

const EMPTY_INPUT = { tags: [], typedTag: "" };

test.each([" ", ",", "、", "\u3000"])("%j turns the typed word into a chip", (separator) => {
    const current = { tags: ["home"], typedTag: "wifi" };
    expect(applyTagInput(current, `wifi${separator}`)).toEqual({ tags: ["home", "wifi"], typedTag: "" });
});

test("pasted words become chips, and the last one stays in the input", () => {
    expect(applyTagInput(EMPTY_INPUT, "#home, wifi rou")).toEqual({ tags: ["home", "wifi"], typedTag: "rou" });
});

test.each([
    ["Japanese", ["r", "り", "りょ", "りょう", "りょうり", "料理"]],
    ["Korean", ["ㅇ", "요", "욜", "요리"]],
    ["Pinyin", ["c", "cai", "cai\u2006p", "cai pu", "菜谱"]],
])("%s composition is never changed under the keyboard", (_name, inputs) => {
    let current = EMPTY_INPUT;
    for (const input of inputs) {
        current = applyTagInput(current, input);
        expect(current).toEqual({ tags: [], typedTag: input });
    }
});

test("a suggestion replaces only the last typed word", () => {
    expect(completeTagInput({ tags: ["a"], typedTag: "b tr" }, "travel")).toEqual({
        tags: ["a", "b", "travel"],
        typedTag: "",
    });
});
