import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMenuState } from "@/actions/use-action-menu";

import { IconButton } from "../controls/IconButton";
import { acceptTap } from "../controls/tap-guard";
import { Text } from "./Text";

interface DialogProps {
    title: string;
    onClose(): void;
    /** Called when the dialog is on screen, from which point a field in it can take the focus. */
    onShow?(): void;
}

/** A modal card, open while it is mounted. It sits near the top, where the keyboard cannot cover it. */
export function Dialog({ title, onClose, onShow, children }: PropsWithChildren<DialogProps>): ReactNode {
    const insets = useSafeAreaInsets();
    const { isMenuOpen } = useMenuState();
    return (
        <Modal
            transparent
            // A modal would cover a menu that the dialog opens.
            visible={!isMenuOpen}
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
            onShow={onShow}
        >
            <View
                className="flex-1 items-center px-3"
                style={{ paddingTop: insets.top + 64, paddingBottom: insets.bottom + 16 }}
            >
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    className="absolute inset-0 bg-backdrop"
                    onPress={(event) => acceptTap(event) && onClose()}
                />
                <View className="w-full max-w-100 shrink rounded-xl border border-border bg-background">
                    <View className="flex-row items-center pt-2 pr-2 pl-4">
                        <Text variant="header" role="heading" numberOfLines={2} className="flex-1">
                            {title}
                        </Text>
                        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
                    </View>
                    <ScrollView
                        className="grow-0"
                        contentContainerClassName="gap-2 px-4 pt-1 pb-4"
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                </View>
            </View>
        </Modal>
    );
}
