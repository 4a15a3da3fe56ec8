import type { ComponentType } from "react";

export interface CodeScannerProps {
    /** Called with the content of a visible QR code, possibly many times per second. */
    onScan(content: string): void;
    /** Called when the camera cannot start. */
    onError(): void;
}

export interface CodeScanner {
    /** Prompts on first use. Returns whether the camera is permitted. */
    requestPermission(): Promise<boolean>;
    /** The camera preview, which fills its parent. */
    Preview: ComponentType<CodeScannerProps>;
}
