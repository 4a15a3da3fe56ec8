import type { ReactNode } from "react";

import { useStackNavigation } from "@/routing/routes";

import { Icon } from "../ui/Icon";
import { Touchable } from "./Touchable";

const SHADOW = { boxShadow: "0 3px 10px rgba(0, 0, 0, 0.25)" };

/** The round button that opens an empty editor. */
export function FloatingNewButton(): ReactNode {
    const navigation = useStackNavigation();
    return (
        <Touchable
            aria-label="New note"
            onPress={() => navigation.navigate("Editor", {})}
            className="h-14 w-14 items-center justify-center self-end rounded-full bg-accent"
            style={SHADOW}
        >
            <Icon name="add" color="on-accent" size={30} />
        </Touchable>
    );
}
