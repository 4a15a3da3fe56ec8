import { createRequiredContext } from "@/context/required-context";

import type { HostConnection } from "../services/host-connection";

/** The connection to the host, for what only a computer has. The exported page does not provide it. */
export const [HostContext, useHostConnection] = createRequiredContext<HostConnection>("HostContext");
