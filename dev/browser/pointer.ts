const MAX_TAP_DISTANCE = 16;

/** A mouse drag ends in a click, while a finger's drag on a phone cancels the press. This makes them alike. */
export function suppressClicksAfterDrags(): void {
    let startX = 0;
    addEventListener("pointerdown", (event) => (startX = event.clientX), { capture: true });
    addEventListener(
        "click",
        (event) => {
            // A click from the keyboard has a detail of 0 and no position.
            if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) {
                event.stopPropagation();
            }
        },
        { capture: true },
    );
}
