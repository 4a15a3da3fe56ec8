import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

let loggedProblems = [];

beforeEach(() => {
    // The app runs on real timers and a real database, so React schedules its updates as it does on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    loggedProblems = [];
    // NativeWind reports through console.log when a class change forces a component to mount again.
    for (const method of ["error", "warn", "log"]) {
        jest.spyOn(console, method).mockImplementation((...values) => loggedProblems.push(values.join(" ")));
    }
});

afterEach(() => expect(loggedProblems).toEqual([]));

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The test renderer has no layout, so every list gets a fixed viewport and row height.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));
