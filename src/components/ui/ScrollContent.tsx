import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Room above the keyboard for the suggestions or the message under the focused field. */
const KEYBOARD_CLEARANCE = 96;

const styles = StyleSheet.create({
    scroller: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 32 },
});

/** Scrolling content with the screen's padding. It keeps the focused field clear of the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
    return (
        <KeyboardAwareScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
