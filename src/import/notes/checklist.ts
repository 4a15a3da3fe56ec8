/** Returns the start of a checklist line. */
export function formatCheckbox(isChecked: boolean): string {
    return isChecked ? "- [x] " : "- [ ] ";
}
