.note-pane,
.editor {
    --gutter: clamp(1rem, 3vw, 2.5rem);
    background: var(--color-background);
}

.note-pane > .empty-state {
    flex: 1;
    overflow-y: auto;
}

.no-note {
    margin: auto;
    color: var(--color-muted);
}

.toolbar {
    display: flex;
    flex: none;
    align-items: center;
    gap: 0.375rem;
    height: var(--bar-height);
    padding: 0 var(--gutter);
    border-bottom: var(--hairline);
    container-type: inline-size;

    > .name {
        padding-inline: 0.25rem;
        color: var(--color-secondary);
    }
    :is(h1, h2).name {
        padding: 0;
        color: inherit;
        font: 600 var(--font-header);
    }
    [aria-pressed="true"] {
        color: var(--color-accent);
    }
}

@container (width < 20rem) {
    .toolbar > span.name {
        visibility: hidden;
    }
}

/* In a narrow pane, a button with an icon keeps its label for screen readers only. */
@container (width < 27rem) {
    .toolbar .button:has(.icon) {
        gap: 0;
        padding-inline: 0.75rem;
        font-size: 0;
    }
}

.note-content {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 46rem);
    grid-auto-rows: max-content;
    gap: 1.25rem;
    padding: 1.75rem var(--gutter);
    overflow-y: auto;
    outline-offset: -2px;

    > h2,
    .note-text h2 {
        font: 600 var(--font-title);
        letter-spacing: -0.015em;
        overflow-wrap: anywhere;
    }
    .empty-state {
        border-radius: 1rem;
        background: var(--color-card);
    }
}

.note-text {
    font: var(--font-body);
    line-height: 1.6;
    overflow-wrap: anywhere;

    > * + * {
        margin-top: 0.875rem;
    }
    .prose {
        white-space: pre-wrap;
        unicode-bidi: plaintext;
    }
}

.checklist-progress {
    display: grid;
    gap: 0.375rem;
    color: var(--color-muted);
    font: var(--font-meta);
}

.checkbox-row {
    display: flex;
    gap: 0.75rem;
    padding-block: 0.25rem;

    & + & {
        margin-top: 0;
    }
    &:has(:enabled),
    input:enabled {
        cursor: pointer;
    }
    input {
        display: grid;
        flex: none;
        place-content: center;
        width: 1.375rem;
        height: 1.375rem;
        margin-top: 0.125rem;
        border: 1.5px solid var(--color-muted);
        border-radius: 50%;
        appearance: none;
        transition: background 0.12s;
    }
    input:checked {
        border-color: var(--color-accent);
        background: var(--color-accent);
    }
    input:checked::before {
        content: "";
        width: 0.3125rem;
        height: 0.625rem;
        margin-top: -0.125rem;
        border: solid var(--color-on-accent);
        border-width: 0 2px 2px 0;
        rotate: 45deg;
    }
    input:checked + span {
        color: var(--color-muted);
        text-decoration: line-through;
    }
}

/* Neighboring values join into one card. */
.value-row {
    display: flex;
    align-items: center;
    min-height: 3rem;
    padding: 0.375rem 0.5rem 0.375rem 1rem;
    border-radius: var(--radius);
    background: var(--color-card);

    & + & {
        margin-top: 0;
        border-top: var(--hairline);
        border-start-start-radius: 0;
        border-start-end-radius: 0;
    }
    &:has(+ .value-row) {
        border-end-start-radius: 0;
        border-end-end-radius: 0;
    }
    .icon-button {
        color: var(--color-accent);
    }
}

.value-text {
    display: grid;
    flex: 1;
    padding-block: 0.1875rem;
    white-space: pre-wrap;

    small {
        color: var(--color-muted);
        font: var(--font-meta);
    }
    code {
        font-size: 0.9375rem;
        tab-size: 4;
    }
}

.note-tags {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
}

.note-dates {
    padding-top: 1rem;
    border-top: var(--hairline);
    color: var(--color-muted);
    font: var(--font-meta);
}
