import { createRoot } from "react-dom/client";

import { App } from "./App";
import { readEmbeddedExport } from "./notebook/export-source";

createRoot(document.getElementById("root") as HTMLElement).render(<App embeddedExport={readEmbeddedExport()} />);
