import "./configure-zod";

import { createRoot } from "react-dom/client";

import { App } from "./App";
import { createHostConnection } from "./services/host-connection";
import { createHostServices } from "./services/host-services";
import { readToken, shareToken } from "./services/token";

const connection = createHostConnection(readToken);
const root = createRoot(document.getElementById("root") as HTMLElement);

shareToken();
// The theme is read over the connection, so it comes first. Opening the store tries again, and shows a failure.
void connection
    .connect()
    .catch(() => undefined)
    .then(() => root.render(<App connection={connection} services={createHostServices(connection)} />));
