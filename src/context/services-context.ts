import type { CoreServices, Services } from "@/services/services";

import { createRequiredContext } from "./required-context";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");
export const [CoreServicesContext, useCoreServices] = createRequiredContext<CoreServices>("CoreServicesContext");
