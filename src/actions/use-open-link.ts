import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";

/** Returns a function that opens a URL in the app that handles it. */
export function useOpenLink(): (url: string) => void {
    const { system } = useServices();
    const showToast = useShowToast();
    return (url) => {
        system.openUrl(url).catch(() => showToast({ message: "No app on this phone can open this link." }));
    };
}
