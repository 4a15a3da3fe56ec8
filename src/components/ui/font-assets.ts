import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";

import { FONT_FAMILIES } from "@/styles/typography";

import interBold from "../../../assets/fonts/Inter-Bold.ttf";
import interMedium from "../../../assets/fonts/Inter-Medium.ttf";
import interRegular from "../../../assets/fonts/Inter-Regular.ttf";
import interSemiBold from "../../../assets/fonts/Inter-SemiBold.ttf";

/** The bundled file of each font family. */
export const FONT_ASSETS = {
    [FONT_FAMILIES.regular]: interRegular,
    [FONT_FAMILIES.medium]: interMedium,
    [FONT_FAMILIES.semibold]: interSemiBold,
    [FONT_FAMILIES.bold]: interBold,
    [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
    ...Ionicons.font,
};
