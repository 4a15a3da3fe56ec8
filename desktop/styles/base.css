/* The --color-* and --font-* properties come from src/styles, through build/tokens.ts. */
:root {
    --family-sans: "Inter", system-ui, sans-serif;
    --family-mono: "IBM Plex Mono", ui-monospace, monospace;
    --radius: 0.75rem;
    --bar-height: 4.25rem;
    --shadow: 0 0.75rem 2.5rem #0000002e;
    --sidebar-width: 15.5rem;
    --list-width: clamp(21rem, 31vw, 30rem);
    --hairline: 1px solid var(--color-border);
    --hover-color: color-mix(in srgb, var(--color-border) 45%, transparent);
}

* {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    scrollbar-color: color-mix(in srgb, var(--color-muted) 45%, transparent) transparent;
    scrollbar-width: thin;
}

[hidden] {
    display: none !important;
}

body {
    background: var(--color-background);
    color: var(--color-foreground);
    font: var(--font-small);
    -webkit-font-smoothing: antialiased;
}

h1,
h2,
strong {
    font-weight: 600;
}

button,
input,
select,
textarea {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

button {
    cursor: pointer;
    text-align: start;
}

a {
    color: var(--color-accent);
    text-decoration-thickness: 1px;
    text-underline-offset: 0.2em;
}

code {
    font-family: var(--family-mono);
}

kbd {
    flex: none;
    min-width: 1.25rem;
    padding: 0.0625rem 0.3125rem;
    border: var(--hairline);
    border-radius: 0.3125rem;
    background: var(--color-background);
    color: var(--color-muted);
    font: var(--font-label);
    text-align: center;
}

:focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
}

.icon {
    flex: none;
    width: var(--icon-size, 1.125rem);
    height: var(--icon-size, 1.125rem);
    background: currentColor;
    mask-size: contain;
    forced-color-adjust: preserve-parent-color;
}

.hint {
    color: var(--color-muted);
    font: var(--font-meta);
}

[data-class="digit"] {
    color: var(--color-accent);
}

[data-class="symbol"] {
    color: var(--color-due);
}

.name {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.count {
    flex: none;
    color: var(--color-muted);
    font: var(--font-meta);
    font-variant-numeric: tabular-nums;
}

.section-header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 2rem;
}

.section-label {
    color: var(--color-muted);
    font: 600 var(--font-label);
    letter-spacing: 0.04em;
    text-transform: uppercase;
}

/* It reaches back over the last rows, so that the next page renders before the end comes into view. */
.sentinel {
    flex: none;
    position: relative;
    width: 1px;
    height: 10rem;
    margin-top: -10rem;
    pointer-events: none;
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
    * {
        animation: none !important;
        transition: none !important;
    }
}
