import type { ActionSheetOptions } from "@expo/react-native-action-sheet";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type TextStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Menu } from "@/actions/use-action-menu";
import { useTheme } from "@/context/theme-context";
import { FONT_FAMILIES, MENU_FONT_SCALE, TYPE_SCALE } from "@/styles/typography";

import { Icon, type IconName } from "../ui/Icon";

const CORNER_RADIUS = 22;
/** Leaves some of the backdrop in view, where a tap cancels. */
const TOP_CLEARANCE = 32;
/** Two such lines fit in the library's rows, which are 56 points high, at `MENU_FONT_SCALE`. */
const OPTION_TYPE = { fontSize: 16, lineHeight: 19 };

function renderIcon(label: string, icon: IconName, color: "accent" | "error" | "muted"): ReactNode {
    return (
        <View testID={`menu-option ${label}`}>
            <Icon name={icon} color={color} size={22} />
        </View>
    );
}

/** Returns a function that turns a menu into the options of a themed action sheet. Cancel is the last option. */
export function useSheetOptions(): (menu: Menu) => ActionSheetOptions {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { height, fontScale } = useWindowDimensions();

    /** The library's text takes no `maxFontSizeMultiplier`, so the size is reduced before the system scales it. */
    function limitSize({ fontSize, lineHeight }: typeof OPTION_TYPE): TextStyle {
        const factor = Math.min(1, MENU_FONT_SCALE / fontScale);
        return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
    }

    return ({ title, message, actions, cancelLabel = "Cancel" }) => ({
        title,
        message,
        options: [...actions.map((action) => action.label), cancelLabel],
        icons: [
            ...actions.map(({ label, icon, isDestructive }) =>
                renderIcon(label, icon, isDestructive ? "error" : "accent"),
            ),
            renderIcon(cancelLabel, "close-outline", "muted"),
        ],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        destructiveColor: colors.error,
        cancelButtonTintColor: colors.muted,
        containerStyle: {
            maxHeight: height - insets.top - TOP_CLEARANCE,
            backgroundColor: colors.card,
            borderTopLeftRadius: CORNER_RADIUS,
            borderTopRightRadius: CORNER_RADIUS,
            paddingHorizontal: 4,
            paddingTop: title === undefined ? 12 : 0,
            paddingBottom: insets.bottom + 8,
        },
        // The negative margin halves the library's gap after an icon.
        textStyle: {
            ...limitSize(OPTION_TYPE),
            flexShrink: 1,
            marginLeft: -16,
            color: colors.foreground,
            fontFamily: FONT_FAMILIES.medium,
        },
        titleTextStyle: {
            ...limitSize(TYPE_SCALE.body),
            maxWidth: "100%",
            color: colors.foreground,
            fontFamily: FONT_FAMILIES.bold,
        },
        messageTextStyle: {
            ...limitSize(TYPE_SCALE.small),
            maxWidth: "100%",
            marginTop: 6,
            color: colors.secondary,
            fontFamily: FONT_FAMILIES.regular,
        },
    });
}
