import { readFileSync } from "node:fs";
import { StyleCollection } from "react-native-css/native-internal";

export const stylesheet = JSON.parse(readFileSync(".expo/test-styles.json", "utf8"));

StyleCollection.inject(stylesheet);
