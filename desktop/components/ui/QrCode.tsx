import { create as createQrCode } from "qrcode";
import type { ReactNode } from "react";

/** The margin, in modules, that a scanner needs around a code. */
const QUIET_ZONE = 4;

function buildModulePath(content: string): { path: string; size: number } {
    const { modules } = createQrCode(content);
    const squares: string[] = [];
    for (let row = 0; row < modules.size; row += 1) {
        for (let column = 0; column < modules.size; column += 1) {
            if (modules.get(row, column)) {
                squares.push(`M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`);
            }
        }
    }
    return { path: squares.join(""), size: modules.size + 2 * QUIET_ZONE };
}

/** A QR code, dark on white in both themes. */
export function QrCode({ content, label }: { content: string; label: string }): ReactNode {
    const { path, size } = buildModulePath(content);
    return (
        <svg className="qr-code" role="img" aria-label={label} viewBox={`0 0 ${size} ${size}`}>
            <path d={path} />
        </svg>
    );
}
