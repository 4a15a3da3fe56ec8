import type { ReactNode } from "react";
import { View } from "react-native";

import type { RowActions } from "@/actions/use-row-actions";
import { useDateFormatter } from "@/context/today-context";
import type { Item } from "@/models/item";
import { buildRowContent, describeRow, getRowTitle, type RowOptions } from "@/models/row-content";

import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { ItemPreview } from "./ItemPreview";
import { SwipeToCopy } from "./SwipeToCopy";

const ACCESSIBILITY_ACTIONS = [
    { name: "copy", label: "Copy" },
    { name: "longpress", label: "More actions" },
];

const QUICK_ACTIONS = {
    open: { verb: "Open", icon: "open-outline", command: "openItemLink" },
    copy: { verb: "Copy", icon: "copy-outline", command: "copyFromRow" },
} as const;

interface ItemRowProps extends RowOptions {
    item: Item;
    actions: RowActions;
    /** Controls under the content, inside the card. */
    footer?: ReactNode;
}

/** An item in a list. A tap opens it, a swipe copies it, and a long press shows its menu. */
export function ItemRow({ item, actions, footer, caption, highlightedTerms, hidesDueMonth }: ItemRowProps): ReactNode {
    const dates = useDateFormatter();
    const content = buildRowContent(item, { caption, highlightedTerms, hidesDueMonth });
    const quickAction = content.quickAction === null ? null : QUICK_ACTIONS[content.quickAction];
    return (
        <View className="px-4 pb-2">
            <SwipeToCopy onCopy={() => actions.copyFromRow(item)}>
                <View className="rounded-lg bg-card">
                    <Touchable
                        testID="item-row"
                        aria-label={describeRow(content, dates)}
                        accessibilityActions={ACCESSIBILITY_ACTIONS}
                        onAccessibilityAction={({ nativeEvent }) =>
                            nativeEvent.actionName === "copy" ? actions.copyFromRow(item) : actions.showItemMenu(item)
                        }
                        onPress={() => actions.openItem(item)}
                        onLongPress={() => actions.showItemMenu(item)}
                        className="flex-row px-3 py-2.75"
                    >
                        <ItemPreview content={content} hasCornerButton={quickAction !== null} />
                    </Touchable>
                    {quickAction && (
                        <View className="absolute top-0 right-0">
                            <IconButton
                                icon={quickAction.icon}
                                label={`${quickAction.verb} “${getRowTitle(content)}”`}
                                color="muted"
                                size={20}
                                onPress={() => actions[quickAction.command](item)}
                            />
                        </View>
                    )}
                    {footer}
                </View>
            </SwipeToCopy>
        </View>
    );
}
