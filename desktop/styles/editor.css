/* It lies over the note pane, so the list stays in sight. */
.editor {
    inset: 0 0 0 auto;
    width: calc(100% - var(--sidebar-width) - var(--list-width));
    max-width: none;
    height: 100%;
    max-height: none;
    box-shadow: var(--shadow);

    &[open] {
        display: flex;
        flex-direction: column;
    }
    &::backdrop {
        background: color-mix(in srgb, var(--color-background) 55%, transparent);
    }
    > .title-field {
        padding: 1.25rem var(--gutter) 0;
    }
    > .empty-state {
        flex: 1;
    }
    textarea {
        flex: 1;
        min-height: 7rem;
        padding: 1.5rem var(--gutter);
        outline: none;
        font: var(--font-body);
        line-height: 1.6;
        resize: none;
        tab-size: 4;
    }
    ::placeholder {
        color: var(--color-muted);
        opacity: 1;
    }
    .suggestions {
        flex: none;
        padding: 0.25rem var(--gutter) 0.625rem;
    }
    .suggestions .chip:not([aria-selected="true"]) {
        background: none;
        box-shadow: inset 0 0 0 1px var(--color-border);
    }
}

.editor-notices {
    display: grid;
    gap: 0.5rem;
    padding: 0 var(--gutter) 0.5rem;
}

.tags-field,
.editor-tools {
    display: flex;
    flex: none;
    align-items: center;
    gap: 0.625rem;
    padding: 0.5rem var(--gutter);
    border-top: var(--hairline);
    color: var(--color-muted);
}

.tags-field {
    &:has(input:focus) > .icon {
        color: var(--color-accent);
    }
    > .note-tags {
        flex: 1;
        gap: 0.375rem;
    }
    > .note-tags .chip {
        --icon-size: 0.875rem;
        align-items: center;
        padding-right: 0.5rem;
    }
    input {
        flex: 1 1 6rem;
        width: 6rem;
        min-height: 1.875rem;
        outline: none;
        color: var(--color-foreground);
        font: var(--font-body);
    }
}

.editor-tools {
    gap: 0.125rem;
    padding-left: calc(var(--gutter) - 0.5625rem);

    .switch {
        margin-left: auto;
        color: var(--color-foreground);
    }
}

.month-grid {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 0.5rem;
    color: var(--color-foreground);

    .button {
        padding-inline: 0;
    }
}
