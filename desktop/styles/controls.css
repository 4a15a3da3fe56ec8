.button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 0.5rem;
    max-width: 100%;
    min-height: 2.5rem;
    padding: 0.25rem 1rem;
    border-radius: 0.625rem;
    color: var(--color-accent);
    font-weight: 600;

    &.primary {
        background: var(--color-accent);
        color: var(--color-on-accent);
    }
    &.secondary {
        background: var(--color-accent-soft);
    }
    &.danger {
        background: var(--color-error);
        color: var(--color-background);
    }
    &.plain {
        --icon-size: 0.875rem;
        gap: 0.25rem;
        min-height: 1.75rem;
        padding: 0 0.5rem;
        font: 600 var(--font-meta);
    }
    &.primary:hover {
        background: color-mix(in srgb, var(--color-accent) 88%, var(--color-foreground));
    }
    &.secondary:hover {
        box-shadow: inset 0 0 0 1px var(--color-accent);
    }
    &:disabled,
    &[aria-disabled="true"] {
        opacity: 0.55;
        cursor: default;
    }
}

.icon-button,
.icon-tile {
    display: grid;
    flex: none;
    place-items: center;
    width: 2.25rem;
    height: 2.25rem;
    border-radius: 0.625rem;
}

.icon-button {
    --icon-size: 1.25rem;
    color: var(--color-muted);
}

.icon-button:hover,
.button.plain:hover {
    background: var(--hover-color);
}

.button:active,
.icon-button:active,
.chip:active {
    scale: 0.97;
}

.chip {
    display: inline-flex;
    flex: none;
    align-items: baseline;
    gap: 0.375rem;
    max-width: 100%;
    padding: 0.3125rem 0.75rem;
    border-radius: 1rem;
    background: var(--color-accent-soft);
    color: var(--color-accent);
    overflow-wrap: anywhere;
    cursor: pointer;

    &.due {
        background: var(--color-due-soft);
        color: var(--color-due);
    }
    &:hover {
        box-shadow: inset 0 0 0 1px currentColor;
    }
    &[aria-selected="true"] {
        background: var(--color-accent);
        color: var(--color-on-accent);
    }
    .count {
        color: inherit;
        font: var(--font-label);
    }
}

.field {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 0.5rem;
    height: 2.5rem;
    padding: 0 0.75rem;
    border: var(--hairline);
    border-radius: 0.625rem;
    background: var(--color-card);
    color: var(--color-muted);
    cursor: text;

    &.compact {
        --icon-size: 0.9375rem;
        flex: none;
        height: 2rem;
        padding: 0 0.625rem;
        border-radius: 0.5rem;
        background: var(--color-background);
    }
    &:focus-within {
        border-color: var(--color-accent);
        background: var(--color-background);
        outline: 3px solid var(--color-accent-soft);
    }
    &:has([aria-invalid="true"]) {
        border-color: var(--color-error);
        outline-color: var(--color-error-soft);
    }
    .icon-button {
        --icon-size: 1.125rem;
        width: 1.75rem;
        height: 1.75rem;
        margin-right: -0.375rem;
    }
    input,
    select {
        flex: 1;
        width: 100%;
        height: 100%;
        outline: none;
        color: var(--color-foreground);
    }
    ::placeholder {
        color: var(--color-muted);
        opacity: 1;
    }
}

.icon-tile {
    background: var(--tone-soft);
    color: var(--tone);
    font-weight: 600;

    &.large {
        --icon-size: 2rem;
        width: 4.25rem;
        height: 4.25rem;
        margin-bottom: 0.5rem;
        border-radius: 1.25rem;
    }
}

.empty-state,
.drop-zone {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: safe center;
    gap: 0.5rem;
    padding: 2rem 1.5rem;
    text-align: center;

    h2 {
        font: 600 var(--font-header);
    }
    p {
        max-width: 22rem;
        margin-bottom: 0.75rem;
        color: var(--color-secondary);
        text-wrap: balance;
    }
}

.brand-bar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 0.625rem;
    height: var(--bar-height);
    padding: 0 0.75rem 0 1.125rem;
}

.logo {
    width: 1.875rem;
    height: 1.875rem;
    border-radius: 0.5rem;
    background: url("../../assets/icon.svg") center / contain;
}

.brand-name {
    flex: 1;
    font: 600 var(--font-header);
    letter-spacing: -0.015em;
}
