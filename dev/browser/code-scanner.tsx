import decodeQrCode from "jsqr";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";

import type { CodeScanner, CodeScannerProps } from "@/services/code-scanner";

const CHANNEL_NAME = "tagleaf-camera";
const FRAME_INTERVAL_MS = 700;
const FRAME_SIZE = 400;

/** A canvas that shows the QR code on another tab's screen, and decodes it from the pixels. */
function Preview({ onScan }: CodeScannerProps): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const decodeFrame = useEffectEvent(async ({ data: svg }: MessageEvent<string>) => {
        const image = new Image();
        image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
        await image.decode();
        const context = canvasRef.current?.getContext("2d");
        context?.drawImage(image, 0, 0, FRAME_SIZE, FRAME_SIZE);
        const code =
            context && decodeQrCode(context.getImageData(0, 0, FRAME_SIZE, FRAME_SIZE).data, FRAME_SIZE, FRAME_SIZE);
        if (code) {
            onScan(code.data);
        }
    });

    useEffect(() => {
        const channel = new BroadcastChannel(CHANNEL_NAME);
        channel.onmessage = (event: MessageEvent<string | null>) =>
            event.data !== null && decodeFrame(event as MessageEvent<string>);
        const timer = setInterval(() => channel.postMessage(null), FRAME_INTERVAL_MS);
        return () => {
            clearInterval(timer);
            channel.close();
        };
    }, []);

    return (
        <canvas ref={canvasRef} width={FRAME_SIZE} height={FRAME_SIZE} style={{ width: "100%", background: "#000" }} />
    );
}

/** Stands in for the camera. It also answers other tabs' cameras with the code that this tab shows. */
export function createTabScanner({ isPermitted }: { isPermitted: boolean }): CodeScanner {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({ data }: MessageEvent<string | null>) => {
        const svg = document.querySelector('[aria-label="Sync code"] svg');
        if (data === null && svg !== null) {
            channel.postMessage(new XMLSerializer().serializeToString(svg));
        }
    };
    return { requestPermission: async () => isPermitted, Preview };
}
