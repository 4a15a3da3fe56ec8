import { config } from "zod";

// Zod probes for `eval`, which the Content-Security-Policy refuses. It reads this when a schema is created.
config({ jitless: true });
