import { MAX_FONT_SCALE, MENU_FONT_SCALE } from "../../src/styles/typography";

const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Runs in the page. A browser has no system text size, so this scales each text as its React props allow. */
function scaleTexts({ systemScale, menuScale }) {
    const scaledElements = new WeakSet();

    function readScale(element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
        for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) {
                return 1;
            }
            if (maxFontSizeMultiplier !== undefined) {
                return Math.min(systemScale, maxFontSizeMultiplier);
            }
        }
        // Only the action sheet's text sets no limit in its props.
        return menuScale;
    }

    function scaleNewTexts() {
        for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')) {
            if (!scaledElements.has(element)) {
                scaledElements.add(element);
                const scale = readScale(element);
                const { fontSize, lineHeight } = getComputedStyle(element);
                element.style.fontSize = `calc(${fontSize} * ${scale})`;
                element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
            }
        }
    }

    document.documentElement.dataset.fontScale = String(systemScale);
    visualViewport.dispatchEvent(new Event("resize"));
    scaleNewTexts();
    new MutationObserver(scaleNewTexts).observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page. Resolves once no element has moved for several frames: a list measures its rows in passes. */
async function waitForStableLayout() {
    const readLayout = () =>
        Array.from(document.querySelectorAll('[dir="auto"]'), (text) => text.getBoundingClientRect().top).join();
    let stableFrameCount = 0;
    while (stableFrameCount < 8) {
        const layout = readLayout();
        await new Promise(requestAnimationFrame);
        stableFrameCount = layout === readLayout() ? stableFrameCount + 1 : 0;
    }
}

/** Gives `page` the width of the smallest phone. */
export async function narrowViewport(page) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await page.evaluate(waitForStableLayout);
}

/** Shows `page` at 200% text size. */
export async function enlargeText(page) {
    await page.evaluate(scaleTexts, { systemScale: MAX_FONT_SCALE, menuScale: MENU_FONT_SCALE });
    await page.evaluate(waitForStableLayout);
}
