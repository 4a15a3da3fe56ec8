import type { ReactNode } from "react";
import { View } from "react-native";

import type { RowActions } from "@/hooks/use-row-actions";

import { Touchable } from "../controls/Touchable";
import { describeItem, ItemPreview, type ItemPreviewProps } from "./ItemPreview";
import { SwipeToCopy } from "./SwipeToCopy";

const ACCESSIBILITY_ACTIONS = [
    { name: "copy", label: "Copy" },
    { name: "longpress", label: "More actions" },
];

interface ItemRowProps extends ItemPreviewProps {
    actions: RowActions;
    trailing?: ReactNode;
}

/** An item in a list. A tap opens it, a swipe copies it, and a long press shows its menu. */
export function ItemRow({ actions, trailing, ...previewProps }: ItemRowProps): ReactNode {
    const { item, caption } = previewProps;
    return (
        <View className="px-4 pb-2">
            <SwipeToCopy onCopy={() => actions.copyItem(item)}>
                <View className="flex-row items-center rounded-lg bg-card">
                    <Touchable
                        testID="item-row"
                        aria-label={describeItem(item, caption)}
                        accessibilityActions={ACCESSIBILITY_ACTIONS}
                        onAccessibilityAction={({ nativeEvent }) =>
                            nativeEvent.actionName === "copy" ? actions.copyItem(item) : actions.showItemMenu(item)
                        }
                        onPress={() => actions.openItem(item)}
                        onLongPress={() => actions.showItemMenu(item)}
                        className="flex-1 flex-row px-3.5 py-3"
                    >
                        <ItemPreview {...previewProps} />
                    </Touchable>
                    {trailing ? <View className="pr-1.5">{trailing}</View> : null}
                </View>
            </SwipeToCopy>
        </View>
    );
}
