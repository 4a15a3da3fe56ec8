import { validateNestingDepth } from "../limits";
import { buildRecord, formatValue, getFlag, getText, listRecords, type SourceRecord } from "../readers/records";
import { formatCheckbox } from "./checklist";
import type { PlainText } from "./html-text";

const ATTACHMENT_TYPES = ["snfile", "inline-file", "unencrypted-image"];

/** The nodes whose children each take a line. The children of any other node run on. */
const CONTAINER_TYPES = ["root", "list", "table", "collapsible-container", "collapsible-content"];

function formatListMarker(list: SourceRecord, item: SourceRecord, index: number): string {
    const holdsNestedList = listRecords(item.get("children")).some((child) => child.get("type") === "list");
    if (holdsNestedList) {
        return "";
    }
    if (list.get("listtype") === "check") {
        return formatCheckbox(getFlag(item, "checked"));
    }
    return list.get("listtype") === "number" ? `${getText(item, "value") || index + 1}. ` : "- ";
}

/** Converts the node tree of a Standard Notes "super" note to plain text. */
export function convertSuperNote(tree: unknown): PlainText {
    let hasOmittedParts = false;

    function formatNode(node: SourceRecord, depth: number): string {
        validateNestingDepth(depth);
        const type = getText(node, "type");
        hasOmittedParts ||= ATTACHMENT_TYPES.includes(type);
        if (type === "linebreak") {
            return "\n";
        }
        const childTexts = listRecords(node.get("children")).map((child, index) => {
            const marker = type === "list" ? formatListMarker(node, child, index) : "";
            return marker + formatNode(child, depth + 1);
        });
        if (depth === 0 || CONTAINER_TYPES.includes(type)) {
            return childTexts.join("\n");
        }
        const text = formatValue(node.get("text")) + childTexts.join(type === "tablerow" ? " | " : "");
        const url = getText(node, "url");
        return text.includes(url) ? text : `${text} (${url})`;
    }

    const text = formatNode(buildRecord(buildRecord(tree).get("root")), 0);
    return { text, hasOmittedParts };
}
