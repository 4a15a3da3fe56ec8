.note-pane {
    --gutter: clamp(1rem, 3vw, 2.5rem);
    background: var(--color-background);
}

.no-note {
    margin: auto;
    color: var(--color-muted);
}

.note-toolbar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 0.625rem;
    height: var(--bar-height);
    padding: 0 var(--gutter);
    border-bottom: var(--hairline);
    color: var(--color-secondary);

    /* "Copy" and "Copied" take the same width. */
    .button:last-child {
        min-width: 6.875rem;
    }
}

.copy-error {
    padding: 0.75rem var(--gutter);
    background: var(--color-error-soft);
    color: var(--color-error);
}

.note-content {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 46rem);
    align-content: start;
    gap: 1.25rem;
    padding: 2rem var(--gutter);
    overflow-y: auto;
    outline-offset: -2px;
}

.note-text {
    font: var(--font-body);
    line-height: 1.6;
    overflow-wrap: anywhere;
    white-space: pre-wrap;

    h2,
    p {
        unicode-bidi: plaintext;
    }
    h2 {
        font: 600 var(--font-title);
        letter-spacing: -0.015em;
    }
    h2 + p {
        margin-top: 0.75rem;
    }
    &.code {
        padding: 1rem 1.25rem;
        border-radius: var(--radius);
        background: var(--color-card);
        font-family: var(--family-mono);
        font-variant-ligatures: none;
        tab-size: 4;
    }
}

.note-tags {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
}

.reminder {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.75rem 1rem;
    border-radius: var(--radius);
    background: var(--color-due-soft);
    color: var(--color-due);
    font-weight: 600;

    &.done {
        background: var(--color-success-soft);
        color: var(--color-success);
    }
}

.note-dates {
    display: flex;
    flex-wrap: wrap;
    gap: 0.25rem 1.5rem;
    padding-top: 1rem;
    border-top: var(--hairline);
    color: var(--color-muted);
    font: var(--font-meta);
}

.unlock-form {
    padding: 2.5rem 1rem 1rem;
    border-radius: 1rem;
    background: var(--color-card);

    .field {
        flex-basis: 10rem;
        background: var(--color-background);
    }
}

.unlock-controls {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0.5rem;
    width: min(22rem, 100%);
}

.form-error {
    min-height: 1.25rem;
    color: var(--color-error);
}
