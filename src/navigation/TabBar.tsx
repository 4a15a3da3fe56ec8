import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useDueCounts } from "@/hooks/use-due-items";
import { CHROME_FONT_SCALE } from "@/styles/typography";

import type { TabRoutes } from "@/routing/routes";

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
    Search: { selected: "search", unselected: "search-outline" },
    Tags: { selected: "pricetags", unselected: "pricetags-outline" },
    Due: { selected: "alarm", unselected: "alarm-outline" },
    Timeline: { selected: "time", unselected: "time-outline" },
    Settings: { selected: "settings", unselected: "settings-outline" },
};

/** The five tabs, with the number of due items on Due. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const dueCount = useDueCounts().due;
    return (
        <View
            role="tablist"
            className="flex-row border-t border-border bg-background px-1"
            style={{ paddingBottom: insets.bottom }}
        >
            {state.routes.map(({ key, name }, index) => {
                const isSelected = index === state.index;
                const icons = TAB_ICONS[name as keyof TabRoutes];
                const color = isSelected ? "accent" : "muted";
                const badgeCount = name === "Due" ? dueCount : 0;
                return (
                    <Touchable
                        key={key}
                        role="tab"
                        aria-selected={isSelected}
                        aria-label={badgeCount > 0 ? `${name}, ${badgeCount}` : name}
                        onPress={() => {
                            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                            navigation.navigate(name, undefined, { merge: true });
                        }}
                        className="flex-1 items-center gap-0.5 pt-2 pb-1.5"
                    >
                        <Icon name={isSelected ? icons.selected : icons.unselected} color={color} size={24} />
                        <Text
                            variant="labelPlain"
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={CHROME_FONT_SCALE}
                        >
                            {name}
                        </Text>
                        {badgeCount > 0 && (
                            <View className="absolute top-1 left-[54%] min-w-4.5 items-center rounded-full bg-due px-1 py-px">
                                <Text variant="labelPlain" color="background" allowFontScaling={false}>
                                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                                </Text>
                            </View>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}
