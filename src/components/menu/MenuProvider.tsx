import { ActionSheetProvider, type ActionSheetProviderRef } from "@expo/react-native-action-sheet";
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { MenuStateContext, ShowMenuContext, type Menu } from "@/actions/use-action-menu";

import { DOUBLE_TAP_INTERVAL_MS, ignoreTaps } from "../controls/tap-guard";
import { useSheetOptions } from "./use-sheet-options";

/** The library reports a choice this long after the tap, when the sheet has slid out. */
const CLOSING_DURATION_MS = 195;

/** Covers a new sheet for the length of a double tap, since the library's rows do not go through the tap guard. */
function TapShield(): ReactNode {
    const [isActive, setIsActive] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);
    return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}

/**
 * Shows menus as action sheets. The library draws them on both platforms, since the sheet of iOS has no icons. They
 * are not modals, which iOS cannot present while another one closes.
 */
export function MenuProvider({ children }: PropsWithChildren): ReactNode {
    const sheetRef = useRef<ActionSheetProviderRef>(null);
    const buildSheetOptions = useSheetOptions();
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    // The library reports a choice before it renders itself closed, and would drop a sheet that the choice opens.
    const [choice, setChoice] = useState<{ run?(): void }>({});
    useEffect(() => {
        choice.run?.();
    }, [choice]);

    function showMenu(menu: Menu): void {
        Keyboard.dismiss();
        setIsMenuOpen(true);
        sheetRef.current?.showActionSheetWithOptions(buildSheetOptions(menu), (index) => {
            ignoreTaps(DOUBLE_TAP_INTERVAL_MS - CLOSING_DURATION_MS);
            setIsMenuOpen(false);
            setChoice({ run: menu.actions[index ?? menu.actions.length]?.onSelect ?? menu.onCancel });
        });
    }

    return (
        <ShowMenuContext value={showMenu}>
            <MenuStateContext value={{ isMenuOpen }}>
                <ActionSheetProvider ref={sheetRef} useCustomActionSheet>
                    <View accessibilityElementsHidden={isMenuOpen} className="flex-1">
                        {children}
                    </View>
                </ActionSheetProvider>
                {isMenuOpen && <TapShield />}
            </MenuStateContext>
        </ShowMenuContext>
    );
}
