import { join } from "node:path";

import { buildPageHtml } from "./page-html";
import { writeFileIfChanged } from "./write-file";

// This directory uses relative imports, because tsx resolves `@/` through the working directory's tsconfig.json.
writeFileIfChanged(join(__dirname, "../dist/tagleaf.html"), buildPageHtml());
