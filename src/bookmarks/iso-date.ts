export { parseIsoDate } from "@/models/iso-date";
