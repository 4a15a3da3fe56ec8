/**
 * Runs in the page. Describes each text or control that is cut off with no way to scroll to it, spills out of its
 * control, or lies over another, and each list too short to use.
 */
export function listLayoutFaults() {
    const TOLERANCE = 2;
    const MIN_LIST_HEIGHT = 110;
    const CONTROLS = "[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea";
    const AXES = [
        { start: "left", end: "right", overflow: "overflowX", scrollSize: "scrollWidth", size: "clientWidth" },
        { start: "top", end: "bottom", overflow: "overflowY", scrollSize: "scrollHeight", size: "clientHeight" },
    ];
    const [, VERTICAL] = AXES;

    const listAncestors = (element) => (element === null ? [] : [element, ...listAncestors(element.parentElement)]);
    const isScrollable = (element, axis) =>
        /auto|scroll/.test(getComputedStyle(element)[axis.overflow]) &&
        element[axis.scrollSize] > element[axis.size] + TOLERANCE;
    const isClipping = (element, axis) => getComputedStyle(element)[axis.overflow] !== "visible";
    const isOutside = (box, frame, axis) =>
        box[axis.start] < frame[axis.start] - TOLERANCE || box[axis.end] > frame[axis.end] + TOLERANCE;
    const hasArea = (box) => AXES.every((axis) => box[axis.end] - box[axis.start] > TOLERANCE);
    const getName = (element) => JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 40));

    function intersectBoxes(first, second) {
        return {
            left: Math.max(first.left, second.left),
            right: Math.min(first.right, second.right),
            top: Math.max(first.top, second.top),
            bottom: Math.min(first.bottom, second.bottom),
        };
    }

    /** Returns the open menu, else the open dialog, else the page. */
    function findTopLayer() {
        const option = document.querySelector('[data-testid^="menu-option"]');
        const sheet = listAncestors(option).find((element) => getComputedStyle(element).position === "absolute");
        return sheet ?? [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
    }

    /** Returns a box for each line of `text`, less what its own ellipsis hides. */
    function listLineBoxes(text) {
        const range = document.createRange();
        range.selectNodeContents(text);
        const frame = text.getBoundingClientRect().toJSON();
        // A space at the end of a line hangs outside the text's box, and draws nothing.
        const right = frame.right - parseFloat(getComputedStyle(text).paddingRight);
        const isEllipsized = isClipping(text, VERTICAL);
        return [...range.getClientRects()]
            .map((box) => intersectBoxes(box, { ...(isEllipsized ? frame : box.toJSON()), right }))
            .filter(hasArea);
    }

    function buildPart(element) {
        const isControl = element.matches(CONTROLS);
        const ancestors = listAncestors(element.parentElement);
        return {
            element,
            ancestors,
            isControl,
            isIcon: element.ariaHidden === "true",
            boxes: isControl ? [element.getBoundingClientRect()] : listLineBoxes(element),
            scroller: ancestors.find((ancestor) => isScrollable(ancestor, VERTICAL)),
        };
    }

    function isCutOff({ ancestors, boxes }, axis) {
        for (const ancestor of ancestors) {
            if (isScrollable(ancestor, axis)) {
                return false;
            }
            const frame = ancestor.getBoundingClientRect();
            const isFrame = ancestor === document.body || isClipping(ancestor, axis);
            if (isFrame && boxes.some((box) => isOutside(box, frame, axis))) {
                return true;
            }
        }
        return false;
    }

    function overflowsControl({ element, boxes }) {
        const frame = element.parentElement.closest(CONTROLS)?.getBoundingClientRect();
        return frame !== undefined && boxes.some((box) => AXES.some((axis) => isOutside(box, frame, axis)));
    }

    /** Returns the boxes of `part`, less what a horizontal list has scrolled out of view. */
    function listShownBoxes({ ancestors, boxes }) {
        const frame = ancestors.find((ancestor) => isScrollable(ancestor, AXES[0]))?.getBoundingClientRect();
        return frame === undefined ? boxes : boxes.map((box) => intersectBoxes(box, frame));
    }

    /** Returns whether one part is meant to lie on the other: a row's button on the row, or a badge on its icon. */
    function isLayered(first, second) {
        const [firstControl, secondControl] = [first, second].map(({ element }) => element.closest(CONTROLS));
        if (firstControl === secondControl) {
            return first.isControl || second.isControl || (firstControl !== null && (first.isIcon || second.isIcon));
        }
        return (
            first.element.matches('[data-testid="item-row"]') && first.element.parentElement.contains(second.element)
        );
    }

    function arePartsOverlapping(first, second) {
        const areControls = first.isControl && second.isControl;
        // Touch targets may touch, and what floats over a list can be scrolled clear of.
        if (areControls || first.scroller !== second.scroller || isLayered(first, second)) {
            return false;
        }
        const secondBoxes = listShownBoxes(second);
        return listShownBoxes(first).some((box) => secondBoxes.some((other) => hasArea(intersectBoxes(box, other))));
    }

    const parts = [...findTopLayer().querySelectorAll(`[dir="auto"], ${CONTROLS}`)]
        .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
        .filter((element) => element.parentElement.closest("[aria-hidden=true]") === null)
        .map(buildPart);
    // A toast covers the content on purpose, and only for a moment.
    const lastingParts = parts.filter(({ element }) => element.closest('[data-testid="toast"]') === null);
    const faults = new Set();

    for (const part of parts) {
        if (AXES.some((axis) => isCutOff(part, axis))) {
            faults.add(`cut off: ${getName(part.element)}`);
        }
        if (overflowsControl(part)) {
            faults.add(`outside its control: ${getName(part.element)}`);
        }
        if (part.scroller !== undefined && part.scroller.clientHeight < MIN_LIST_HEIGHT) {
            faults.add(`list only ${part.scroller.clientHeight} high: ${getName(part.scroller)}`);
        }
    }
    for (const [index, part] of lastingParts.entries()) {
        for (const other of lastingParts.slice(index + 1).filter((candidate) => arePartsOverlapping(part, candidate))) {
            faults.add(`overlap: ${getName(part.element)} and ${getName(other.element)}`);
        }
    }
    return [...faults];
}
