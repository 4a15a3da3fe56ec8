import { useCoreServices } from "@/context/services-context";
import { useRunAction } from "@/hooks/use-run-action";

import { useNavigation } from "../context/navigation-context";

/** Returns a function that asks for a file of any kind and shows the preview of its import. */
export function usePickImport(): () => void {
    const { fileSystem } = useCoreServices();
    const { showView } = useNavigation();
    const runAction = useRunAction();
    return () =>
        runAction(async () => {
            const file = await fileSystem.pickFile();
            if (file !== null) {
                showView({ name: "import", file });
            }
        });
}
