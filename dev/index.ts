import "./browser/page.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";

import { suppressClicksAfterDrags } from "./browser/pointer";
import { createBrowserServices } from "./browser/services";
import { followFontScale } from "./browser/text-size";

suppressClicksAfterDrags();
followFontScale();
const services = createBrowserServices(new URLSearchParams(location.search));

registerRootComponent(() => createElement(App, { services }));
