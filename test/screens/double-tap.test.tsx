import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";

let startTimeMs = 0;

/** Taps the first control, then the second one `delayMs` later and `distance` points away. */
function tapTwice({ delayMs, distance = 0, isFirstRepeatable = false }) {
    const onSecondPress = jest.fn();
    render(
        <View>
            <Touchable aria-label="First" isRepeatable={isFirstRepeatable} onPress={jest.fn()} />
            <Touchable aria-label="Second" onPress={onSecondPress} />
        </View>,
    );
    startTimeMs += 60_000;
    fireEvent.press(screen.getByLabelText("First"), { timeStamp: startTimeMs, nativeEvent: { pageX: 90, pageY: 90 } });
    fireEvent.press(screen.getByLabelText("Second"), {
        timeStamp: startTimeMs + delayMs,
        nativeEvent: { pageX: 90, pageY: 90 + distance },
    });
    return onSecondPress;
}

test("a second tap within 400 ms does not act on the control that is now under the finger", () => {
    expect(tapTwice({ delayMs: 399, distance: 10 })).not.toHaveBeenCalled();
});

test("a tap after 400 ms acts", () => {
    expect(tapTwice({ delayMs: 400 })).toHaveBeenCalledTimes(1);
});

test("a quick tap somewhere else acts", () => {
    expect(tapTwice({ delayMs: 100, distance: 44 })).toHaveBeenCalledTimes(1);
});

test("a quick tap after one that moves nothing acts", () => {
    expect(tapTwice({ delayMs: 100, isFirstRepeatable: true })).toHaveBeenCalledTimes(1);
});
