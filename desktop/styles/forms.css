.segments {
    display: flex;
    padding: 0.1875rem;
    border-radius: 0.625rem;
    background: var(--color-card);

    button {
        flex: 1 1 auto;
        padding-inline: 0.75rem;
        min-height: 1.875rem;
        border-radius: 0.4375rem;
        color: var(--color-secondary);
        text-align: center;
    }
    button:hover {
        background: var(--hover-color);
    }
    button[aria-pressed="true"] {
        background: var(--color-accent);
        color: var(--color-on-accent);
        font-weight: 600;
    }
    .count {
        margin-left: 0.125rem;
        color: inherit;
    }
}

.labeled-field {
    display: grid;
    gap: 0.375rem;

    label {
        color: var(--color-secondary);
        font: 600 var(--font-meta);
    }
}

.title-field .button {
    margin: 0.25rem 0 0 -0.5rem;
}

.form-error {
    color: var(--color-error);
    font: var(--font-meta);
    overflow-wrap: anywhere;
}

.switch {
    display: flex;
    flex: none;
    align-items: center;
    gap: 0.5rem;
    cursor: pointer;

    input {
        width: 2.5rem;
        height: 1.5rem;
        border-radius: 1rem;
        background: radial-gradient(circle, var(--color-background) 0.56rem, transparent 0.6rem) left / 1.5rem no-repeat
            var(--color-muted);
        cursor: inherit;
        appearance: none;
        transition: background 0.15s;
    }
    input:checked {
        background-color: var(--color-accent);
        background-position: right;
    }
}

progress {
    display: block;
    width: 100%;
    height: 0.3125rem;
    overflow: hidden;
    border: 0;
    border-radius: 1rem;
    background: var(--color-border);
    appearance: none;

    &::-webkit-progress-bar {
        background: none;
    }
    &::-webkit-progress-value {
        background: var(--color-accent);
        transition: width 0.15s;
    }
    &::-moz-progress-bar {
        background: var(--color-accent);
    }
}

option {
    background: var(--color-background);
}

.row-group {
    display: grid;
    gap: 0.5rem;

    > :is(.section-label, .hint) {
        padding-inline: 0.25rem;
    }
}

.card {
    border-radius: var(--radius);
    background: var(--color-card);
}

.row {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    width: 100%;
    min-height: 3rem;
    padding: 0.5rem 0.875rem;
    outline-offset: -2px;

    & + & {
        border-top: var(--hairline);
    }
    &:first-child {
        border-start-start-radius: inherit;
        border-start-end-radius: inherit;
    }
    &:last-child {
        border-end-start-radius: inherit;
        border-end-end-radius: inherit;
    }
    &:is(button):hover {
        background: var(--hover-color);
    }
    > .icon {
        --icon-size: 1.25rem;
        color: var(--color-accent);
    }
    > [data-icon="forward"] {
        --icon-size: 1rem;
        color: var(--color-muted);
    }
    &:has(.segments) {
        flex-wrap: wrap;
    }
    &:has(.segments) .row-label {
        flex-basis: 4rem;
    }
    .segments {
        flex: none;
        background: var(--color-background);
    }
}

.row-label {
    flex: 1;
    overflow-wrap: anywhere;

    small {
        display: block;
        color: var(--color-muted);
        font: var(--font-meta);
    }
}

.row-value {
    color: var(--color-secondary);
    font-variant-numeric: tabular-nums;
}

.notice {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.375rem 0.625rem;
    min-height: 2.5rem;
    padding: 0.625rem 0.875rem;
    border-radius: var(--radius);
    background: var(--tone-soft);
    color: var(--tone);

    .button {
        min-height: 1.875rem;
        color: inherit;
    }
    .button.secondary {
        background: var(--color-background);
    }
    .button.primary {
        background: var(--tone);
        color: var(--color-background);
    }
    .icon-button {
        --icon-size: 1rem;
        width: 1.75rem;
        height: 1.75rem;
        color: inherit;
    }
}

.notice-text {
    flex: 1 1 9rem;
    overflow-wrap: anywhere;

    strong {
        display: block;
    }
}

.notice-actions,
.button-row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.5rem;
}

.prompt-choices {
    align-content: start;
    height: 4.5rem;
    padding: 0.125rem;
    overflow-y: auto;
}
