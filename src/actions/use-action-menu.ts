import { useActionSheet } from "@expo/react-native-action-sheet";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { FONT_FAMILIES, TYPE_SCALE } from "@/styles/typography";

export interface MenuAction {
    label: string;
    icon?: IconName;
    isDestructive?: boolean;
    onSelect(): void;
}

export interface Menu {
    title?: string;
    message?: string;
    actions: MenuAction[];
    cancelLabel?: string;
    onCancel?(): void;
}

export interface Confirmation extends Pick<Menu, "title" | "message" | "cancelLabel"> {
    confirmLabel: string;
}

/** Returns a function that shows a themed action sheet. */
export function useActionMenu(): (menu: Menu) => void {
    const { showActionSheetWithOptions } = useActionSheet();
    const { colors, scheme } = useTheme();
    const insets = useSafeAreaInsets();

    // The library reports a choice before it renders itself closed, and would drop a sheet that the choice opens.
    const [choice, setChoice] = useState<{ run?(): void }>({});
    useEffect(() => {
        choice.run?.();
    }, [choice]);

    return ({ title, message, actions, cancelLabel = "Cancel", onCancel }) => {
        Keyboard.dismiss();
        showActionSheetWithOptions(
            {
                title,
                message,
                options: [...actions.map((action) => action.label), cancelLabel],
                cancelButtonIndex: actions.length,
                destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
                userInterfaceStyle: scheme,
                // Without a modal, Android's back button leaves the screen and the sheet stays open.
                useModal: true,
                containerStyle: {
                    backgroundColor: colors.card,
                    borderTopLeftRadius: 22,
                    borderTopRightRadius: 22,
                    paddingHorizontal: 8,
                    paddingTop: title === undefined ? 12 : 0,
                    paddingBottom: insets.bottom + 8,
                },
                destructiveColor: colors.error,
                cancelButtonTintColor: colors.muted,
                textStyle: { color: colors.foreground, fontFamily: FONT_FAMILIES.medium },
                titleTextStyle: { ...TYPE_SCALE.header, color: colors.foreground, fontFamily: FONT_FAMILIES.bold },
                messageTextStyle: {
                    ...TYPE_SCALE.small,
                    color: colors.secondary,
                    fontFamily: FONT_FAMILIES.regular,
                    marginTop: 6,
                },
            },
            (index) => setChoice({ run: actions[index ?? actions.length]?.onSelect ?? onCancel }),
        );
    };
}

/** Returns a function that asks before a destructive action, and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
    const showMenu = useActionMenu();
    return ({ confirmLabel, ...menu }) =>
        new Promise((resolve) => {
            const action = { label: confirmLabel, isDestructive: true, onSelect: () => resolve(true) };
            showMenu({ ...menu, actions: [action], onCancel: () => resolve(false) });
        });
}
