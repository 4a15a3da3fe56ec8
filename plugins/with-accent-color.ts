import {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    type ConfigPlugin,
} from "expo/config-plugins";

import { PALETTES } from "../src/styles/colors";

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

/** Gives Android's date dialog, text cursor and selection handles the app's accent color. */
const withAccentColor: ConfigPlugin = (config) => {
    config = withAndroidColors(config, (mod) => {
        mod.modResults = Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: PALETTES.light.accent });
        return mod;
    });
    config = withAndroidColorsNight(config, (mod) => {
        mod.modResults = Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: PALETTES.dark.accent });
        return mod;
    });
    return withAndroidStyles(config, (mod) => {
        mod.modResults = Styles.assignStylesValue(mod.modResults, {
            add: true,
            parent: Styles.getAppThemeGroup(),
            name: COLOR_NAME,
            value: `@color/${COLOR_NAME}`,
        });
        return mod;
    });
};

export default withAccentColor;
