import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { CheckboxBlock } from "@/models/note-blocks";
import { MOTION_TIMING } from "@/styles/motion";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { LinkedText } from "./LinkedText";

interface CheckboxRowProps {
    block: CheckboxBlock;
    /** Without it, the checkbox cannot be changed. */
    onToggle?(): void;
}

const ICON_SIZE = 26;

const styles = StyleSheet.create({
    tick: { position: "absolute" },
    done: { textDecorationLine: "line-through" },
});

function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
    const tickStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isChecked ? 1 : 0, MOTION_TIMING),
        transform: [{ scale: withTiming(isChecked ? 1 : 0.6, MOTION_TIMING) }],
    }));
    return (
        <View>
            <Icon name="ellipse-outline" color={isChecked ? "accent" : "muted"} size={ICON_SIZE} />
            <Animated.View style={[styles.tick, tickStyle]}>
                <Icon name="checkmark-circle" color="accent" size={ICON_SIZE} />
            </Animated.View>
        </View>
    );
}

/** One entry of a checklist. The whole line ticks it, except for a link in it. */
export function CheckboxRow({ block, onToggle }: CheckboxRowProps): ReactNode {
    const { text, isChecked, isIndented } = block;
    const rowClasses = `flex-row items-center gap-2.5 py-1.5 pr-4 ${isIndented ? "pl-12" : "pl-4"}`;
    const label = text === "" ? "Empty entry" : text;
    const content = (
        <>
            <CheckboxIcon isChecked={isChecked} />
            <Text color={isChecked ? "muted" : "foreground"} style={isChecked && styles.done} className="flex-1">
                <LinkedText text={text} />
            </Text>
        </>
    );
    if (onToggle === undefined) {
        return (
            <View
                accessible
                role="checkbox"
                aria-label={label}
                aria-checked={isChecked}
                aria-disabled
                className={`min-h-11 ${rowClasses}`}
            >
                {content}
            </View>
        );
    }
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            isRepeatable
            onPress={onToggle}
            className={rowClasses}
        >
            {content}
        </Touchable>
    );
}
