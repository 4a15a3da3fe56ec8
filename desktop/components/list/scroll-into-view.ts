/** A ref callback that scrolls its element into view when it is attached. */
export function scrollIntoView(element: HTMLElement | null): void {
    element?.scrollIntoView({ block: "nearest", inline: "nearest" });
}
