import type { ColorScheme, ThemeSetting } from "@/models/theme";

/** Operating system facilities that need no interface of their own. */
export interface System {
    /** Applies the user's `setting`, which currently resolves to `scheme`, to style classes and native views. */
    applyTheme(setting: ThemeSetting, scheme: ColorScheme, backgroundColor: string): void;
    hideSplashScreen(): void;
    /** Keeps the screen on until the returned function is called. */
    keepScreenAwake(): () => void;
    /** Rejects when no app handles `url`. */
    openUrl(url: string): Promise<void>;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
}
