import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useStackNavigation } from "@/routing/routes";

import { IconButton } from "../controls/IconButton";
import { ThemeToggle } from "../controls/ThemeToggle";
import { Header, type HeaderProps } from "./Header";
import { ToastView } from "./ToastView";

interface ScreenProps extends HeaderProps {
    /** A bar of actions under the content. */
    footer?: ReactNode;
    /** Controls under the content that bring their own padding and borders. */
    accessory?: ReactNode;
    /** A control over the content's bottom corner, above any toast. */
    floatingAction?: ReactNode;
}

const styles = StyleSheet.create({
    overlay: { position: "absolute", left: 16, right: 16, bottom: 16, gap: 12, pointerEvents: "box-none" },
});

/** The frame of every screen. A tab gets the theme toggle by default, and a stack screen gets a back button. */
export function Screen({
    title,
    hasLogo,
    leading,
    trailing,
    footer,
    accessory,
    floatingAction,
    children,
}: PropsWithChildren<ScreenProps>): ReactNode {
    const navigation = useStackNavigation();
    const insets = useSafeAreaInsets();
    const isTab = use(BottomTabBarHeightContext) !== undefined;
    const backButton = (
        <IconButton icon="chevron-back" label="Back" color="accent" size={26} onPress={() => navigation.goBack()} />
    );
    const padding = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
    };

    return (
        <View className="flex-1 bg-background" style={padding}>
            <Header
                title={title}
                hasLogo={hasLogo}
                leading={leading ?? (isTab ? null : backButton)}
                trailing={trailing ?? (isTab ? <ThemeToggle /> : null)}
            />
            <View className="flex-1">
                {children}
                <View style={styles.overlay}>
                    {floatingAction}
                    <ToastView />
                </View>
            </View>
            {accessory}
            {footer ? (
                <View className="flex-row flex-wrap gap-2 border-t border-border px-4 py-3">{footer}</View>
            ) : null}
        </View>
    );
}
