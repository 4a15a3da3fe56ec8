import type { ReactNode } from "react";

import { useStackNavigation } from "@/routing/routes";

import { Button } from "./Button";

/** The labeled button of an empty state that opens an empty editor. */
export function NewButton(): ReactNode {
    const navigation = useStackNavigation();
    return <Button label="New" icon="add" onPress={() => navigation.navigate("Editor", {})} />;
}
