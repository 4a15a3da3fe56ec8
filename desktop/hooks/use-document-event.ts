import { useEffect, useEffectEvent } from "react";

/** Calls the latest `listener` for each `type` event on the document. */
export function useDocumentEvent<Type extends keyof DocumentEventMap>(
    type: Type,
    listener: (event: DocumentEventMap[Type]) => void,
): void {
    const handleEvent = useEffectEvent(listener);
    useEffect(() => {
        const controller = new AbortController();
        document.addEventListener(type, (event) => handleEvent(event), { signal: controller.signal });
        return () => controller.abort();
    }, [type]);
}
