import { join } from "node:path";

import { buildExportPageHtml } from "./page-html";
import { writeFileIfChanged } from "./write-file";

// This directory uses relative imports, because tsx resolves `@/` through the working directory's tsconfig.json.
void buildExportPageHtml().then((html) => writeFileIfChanged(join(__dirname, "../dist/tagleaf.html"), html));
