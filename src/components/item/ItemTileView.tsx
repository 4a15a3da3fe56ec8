import type { ReactNode } from "react";
import { View } from "react-native";

import type { ItemTile } from "@/models/item-tile";

import { Text } from "../ui/Text";
import { SOFT_BACKGROUND_CLASSES } from "../ui/tones";
import { KindIcon } from "./KindIcon";

/** A link's site initial, or the icon of any other kind. */
export function ItemTileView({ tile }: { tile: ItemTile }): ReactNode {
    if (tile.initial === null) {
        return <KindIcon kind={tile.kind} />;
    }
    return (
        <View
            aria-hidden
            className={`h-9 w-9 items-center justify-center rounded-md ${SOFT_BACKGROUND_CLASSES[tile.tone]}`}
        >
            <Text testID="site-initial" variant="bodyStrong" color={tile.tone} allowFontScaling={false}>
                {tile.initial}
            </Text>
        </View>
    );
}
