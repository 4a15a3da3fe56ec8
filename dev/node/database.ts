export { openNodeDatabase } from "../../desktop/host/database";
