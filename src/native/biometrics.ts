import { fromByteArray, toByteArray } from "base64-js";
import {
    AuthenticationType,
    hasHardwareAsync,
    isEnrolledAsync,
    supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import type { BiometricFailure, Biometrics } from "@/services/biometrics";

import { runSystemPrompt } from "./app-lifecycle";

const ENTRY_NAME = "lock-key";

/** expo-secure-store gives every refusal one error code, so only these fixed English words tell them apart. */
const CANCELLATION_PATTERN = /User canceled|Unknown error \(code: 5\)/;
const ANDROID_LOCKOUT_PATTERN = /Lockout/;

function buildOptions(reason: string): SecureStore.SecureStoreOptions {
    // `requireAuthentication` binds the entry to the biometrics that are enrolled now, with no passcode fallback.
    return {
        requireAuthentication: true,
        authenticationPrompt: reason,
        keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    };
}

/** iOS reports a lockout only as biometrics that are enrolled but unusable. */
async function isLockedOutOnIos(): Promise<boolean> {
    return Platform.OS === "ios" && !SecureStore.canUseBiometricAuthentication() && (await isEnrolledAsync());
}

async function classifyFailure(error: unknown): Promise<BiometricFailure> {
    const message = error instanceof Error ? error.message : String(error);
    if (ANDROID_LOCKOUT_PATTERN.test(message) || (await isLockedOutOnIos())) {
        return "locked-out";
    }
    return CANCELLATION_PATTERN.test(message) ? "canceled" : "failed";
}

async function getMethodName(): Promise<string> {
    const types = await supportedAuthenticationTypesAsync();
    if (Platform.OS === "ios") {
        return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "Face ID" : "Touch ID";
    }
    // Android lists the sensors, not the one that its prompt will use.
    return types.every((type) => type === AuthenticationType.FINGERPRINT) ? "fingerprint" : "biometrics";
}

/** Keeps the key in the iOS keychain or the Android Keystore. */
export const nativeBiometrics: Biometrics = {
    async getAvailability() {
        if (!(await hasHardwareAsync())) {
            return { status: "no-hardware" };
        }
        // Unlike `isEnrolledAsync`, this excludes Android's weak biometrics, which cannot release a key.
        const isEnrolled = SecureStore.canUseBiometricAuthentication() || (await isLockedOutOnIos());
        return isEnrolled ? { status: "available", name: await getMethodName() } : { status: "not-enrolled" };
    },
    async storeKey(key, reason) {
        const options = buildOptions(reason);
        try {
            // iOS would update a former entry in place, and keep its binding to the former biometrics.
            await SecureStore.deleteItemAsync(ENTRY_NAME);
            await runSystemPrompt(() => SecureStore.setItemAsync(ENTRY_NAME, fromByteArray(key), options));
            if (Platform.OS === "ios") {
                // iOS adds an entry with no prompt. Reading it back asks for the Face ID permission and proves the match.
                await SecureStore.getItemAsync(ENTRY_NAME, options);
            }
            return { status: "success" };
        } catch (error) {
            await SecureStore.deleteItemAsync(ENTRY_NAME);
            return { status: await classifyFailure(error) };
        }
    },
    async readKey(reason) {
        try {
            const value = await runSystemPrompt(() => SecureStore.getItemAsync(ENTRY_NAME, buildOptions(reason)));
            return value === null ? { status: "invalidated" } : { status: "success", key: toByteArray(value) };
        } catch (error) {
            return { status: await classifyFailure(error) };
        }
    },
    deleteKey: () => SecureStore.deleteItemAsync(ENTRY_NAME),
};
