import { EventEmitter } from "node:events";

import { nativeShareInbox } from "@/native/share-inbox";
import { buildSharedText } from "@/native/shared-text";

const mockEvents = new EventEmitter();
let mockPayloads = [];

jest.mock("react-native", () => {
    function addEventListener(name, listener) {
        mockEvents.on(name, listener);
        return { remove: () => mockEvents.off(name, listener) };
    }
    return { AppState: { addEventListener }, Linking: { addEventListener } };
});
jest.mock("expo-sharing", () => ({
    getSharedPayloads: () => mockPayloads,
    clearSharedPayloads: () => (mockPayloads = []),
}));

const LINK = { shareType: "url", value: "https://example.com/curry" };
const TITLE = { shareType: "text", value: "Chicken curry" };
const FILE = { shareType: "file", value: "file:///curry.pdf" };

describe("buildSharedText", () => {
    test("puts the text before the link", () => {
        expect(buildSharedText([LINK, TITLE])).toBe("Chicken curry\nhttps://example.com/curry");
    });

    test("omits a link that the text already holds", () => {
        expect(buildSharedText([{ shareType: "text", value: `See ${LINK.value}` }, LINK])).toBe(`See ${LINK.value}`);
    });

    test("omits files and blank text", () => {
        expect(buildSharedText([FILE, { shareType: "text", value: " " }, LINK])).toBe(LINK.value);
    });
});

describe("nativeShareInbox", () => {
    const listener = jest.fn();

    beforeEach(() => {
        mockPayloads = [];
        mockEvents.removeAllListeners();
        listener.mockClear();
    });

    test("delivers the share that launched the app", () => {
        mockPayloads = [LINK];
        nativeShareInbox.subscribe(listener);
        expect(listener.mock.calls).toEqual([[LINK.value]]);
    });

    test("delivers a share once when both the URL and the app state announce it", () => {
        nativeShareInbox.subscribe(listener);
        mockPayloads = [LINK];
        mockEvents.emit("url");
        mockEvents.emit("change", "active");
        expect(listener.mock.calls).toEqual([[LINK.value]]);
    });

    test("delivers a share that arrived without a URL when the app becomes active", () => {
        nativeShareInbox.subscribe(listener);
        mockPayloads = [TITLE];
        mockEvents.emit("change", "active");
        expect(listener.mock.calls).toEqual([[TITLE.value]]);
    });

    test("ignores a share without text", () => {
        mockPayloads = [FILE];
        nativeShareInbox.subscribe(listener);
        expect(listener).not.toHaveBeenCalled();
    });

    test("leaves a share pending while nothing is subscribed", () => {
        nativeShareInbox.subscribe(listener)();
        mockPayloads = [LINK];
        mockEvents.emit("url");
        expect(mockPayloads).toEqual([LINK]);
    });
});
