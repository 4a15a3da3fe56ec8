import "./browser/page.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";

import { createBrowserServices } from "./browser/services";

const services = createBrowserServices(new URLSearchParams(location.search));

registerRootComponent(() => createElement(App, { services }));
