import type { ReactNode } from "react";

import { Touchable } from "../controls/Touchable";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** Offers the first line of a text as its title. It shows the line, which the title makes public. */
export function FirstLineOffer({ firstLine, onAccept }: { firstLine: string; onAccept(): void }): ReactNode {
    const label = `Use “${firstLine}” as the title`;
    return (
        <Touchable aria-label={label} onPress={onAccept} className="min-h-11 flex-row items-center gap-1.5 px-0.5">
            <Icon name="arrow-up-circle-outline" color="accent" size={18} />
            <Text variant="smallMedium" color="accent" className="flex-1">
                {label}
            </Text>
        </Touchable>
    );
}
