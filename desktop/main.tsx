import { createRoot } from "react-dom/client";

import { LoadingScreen } from "./components/start/LoadingScreen";

createRoot(document.getElementById("root") as HTMLElement).render(<LoadingScreen />);
