import { Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CodeScanner, CodeScannerProps } from "@/services/code-scanner";

/** The back camera, which reports QR codes only. */
function CameraPreview({ onScan, onError }: CodeScannerProps): ReactElement {
    return (
        <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => onError()}
        />
    );
}

export const nativeCodeScanner: CodeScanner = {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    Preview: CameraPreview,
};
