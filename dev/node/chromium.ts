export { findChromium } from "../../scripts/chromium";
