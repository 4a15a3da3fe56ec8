import "../global.css";

import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { MenuProvider } from "@/components/menu/MenuProvider";
import { FONT_ASSETS } from "@/components/ui/font-assets";
import { RepairPrompt } from "@/components/RepairPrompt";
import { ProgressOverlay } from "@/components/ui/ProgressOverlay";
import { ToastAnnouncer } from "@/components/ui/ToastAnnouncer";
import { CoreProviders } from "@/context/CoreProviders";
import { useProgressState } from "@/context/progress-context";
import { CoreServicesContext, ServicesContext, useServices } from "@/context/services-context";
import { ThemeProvider, useTheme } from "@/context/theme-context";
import { useOpenStore } from "@/hooks/use-open-store";
import { RootNavigator } from "@/navigation/RootNavigator";
import { FailureScreen } from "@/screens/failure/FailureScreen";
import { StartupScreen } from "@/screens/failure/StartupScreen";
import type { Services } from "@/services/services";

function LongTaskOverlay(): ReactNode {
    return <ProgressOverlay progress={useProgressState().progress} />;
}

function RenderFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
    return <FailureScreen title="Tagleaf ran into a problem" error={error} onRetry={resetErrorBoundary} />;
}

/** Opens the database and loads the fonts behind the splash screen, then shows the navigator or the failure. */
function AppContent(): ReactNode {
    const { system } = useServices();
    const opening = useOpenStore();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = opening.status !== "opening" && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) {
            system.hideSplashScreen();
        }
    }, [isReady, system]);

    if (!isReady) {
        return null;
    }
    if (opening.status !== "open") {
        return <StartupScreen opening={opening} />;
    }
    return (
        <ErrorBoundary FallbackComponent={RenderFailure}>
            <CoreProviders store={opening.store}>
                <RootNavigator />
                <RepairPrompt />
                <LongTaskOverlay />
                <ToastAnnouncer />
            </CoreProviders>
        </ErrorBoundary>
    );
}

function ThemedStatusBar(): ReactNode {
    return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}

/** The whole app, on the device capabilities that its entry point supplies. */
export function App({ services }: { services: Services }): ReactNode {
    return (
        <ServicesContext value={services}>
            <CoreServicesContext value={services}>
                <GestureHandlerRootView>
                    <SafeAreaProvider>
                        <KeyboardProvider>
                            <ThemeProvider>
                                <ThemedStatusBar />
                                <MenuProvider>
                                    <AppContent />
                                </MenuProvider>
                            </ThemeProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </CoreServicesContext>
        </ServicesContext>
    );
}
