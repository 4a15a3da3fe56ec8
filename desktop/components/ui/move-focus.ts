import type { KeyboardEvent } from "react";

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** For a vertical arrow, moves the focus among the descendants of the handler's element that match `selector`. */
export function moveFocusByArrow(event: KeyboardEvent<HTMLElement>, selector: string): void {
    const step = STEPS[event.key];
    if (step !== undefined) {
        event.preventDefault();
        const controls = [...event.currentTarget.querySelectorAll<HTMLElement>(selector)];
        controls[controls.indexOf(event.target as HTMLElement) + step]?.focus();
    }
}

/** A ref callback that scrolls its element into view when it is attached. */
export function scrollIntoView(element: HTMLElement | null): void {
    element?.scrollIntoView({ block: "nearest", inline: "nearest" });
}
