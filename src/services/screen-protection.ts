export interface ScreenProtection {
    /** Hides the app from screenshots and the app switcher until every returned function is called. */
    protectScreen(): () => void;
}
