import { createRoot } from "react-dom/client";

import { findEmbeddedSource } from "./export-source";
import { ExportPage } from "./ExportPage";

createRoot(document.getElementById("root") as HTMLElement).render(<ExportPage embeddedSource={findEmbeddedSource()} />);
