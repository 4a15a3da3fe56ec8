import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/native/services";

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
