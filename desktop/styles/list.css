.note-list {
    flex: 1;
    padding: 0.125rem 1rem 0.5rem;
    overflow-y: auto;
    outline: none;
    scroll-padding-block: 2.5rem;

    .section-label {
        padding: 0.625rem 0.25rem 0.5rem;
    }
    [data-overdue="true"] {
        color: var(--color-due);
    }
}

.list-pane > .empty-state {
    flex: 1;
    overflow-y: auto;

    .row-group {
        width: 100%;
        padding-top: 1rem;
    }
}

.list-pane > .skeleton-rows {
    padding-inline: 1rem;
}

.note-row {
    position: relative;
    display: flex;
    gap: 0.75rem;
    margin-bottom: 0.5rem;
    padding: 0.75rem;
    border-radius: var(--radius);
    background: var(--color-card);
    cursor: pointer;
    user-select: none;

    &:hover {
        box-shadow: inset 0 0 0 1px var(--color-border);
    }
    &[aria-selected="true"] {
        background: var(--color-accent-soft);
        outline: 1px solid color-mix(in srgb, var(--color-accent) 45%, transparent);
        outline-offset: -1px;
    }
    &[aria-selected="true"] .icon-tile {
        background: var(--color-background);
    }
    :focus-visible > &[aria-selected="true"] {
        outline: 2px solid var(--color-accent);
        outline-offset: -2px;
    }
    &[aria-checked]::before {
        content: "";
        flex: none;
        align-self: center;
        width: 1.125rem;
        height: 1.125rem;
        border: 1.5px solid var(--color-muted);
        border-radius: 50%;
    }
    &[aria-checked="true"]::before {
        border-color: var(--color-accent);
        background: var(--color-accent);
        color: var(--color-on-accent);
        font: 600 0.6875rem / 1rem var(--family-sans);
        text-align: center;
        content: "✓" / "";
    }
    mark {
        border-radius: 0.1875rem;
        background: color-mix(in srgb, var(--color-due) 18%, var(--color-due-soft));
        color: var(--color-foreground);
    }
}

.row-text {
    display: grid;
    flex: 1;
    gap: 0.125rem;
    color: var(--color-secondary);
    font: var(--font-meta);
}

.row-subtitle,
.row-tags {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.row-title {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    color: var(--color-foreground);
    font: 600 var(--font-small);

    &.monospaced {
        font-family: var(--family-mono);
        font-variant-ligatures: none;
        font-weight: 400;
    }
}

.row-footer {
    display: flex;
    gap: 0.75rem;
    white-space: nowrap;
}

.row-tags {
    flex: 1;
    color: var(--color-accent);

    bdi {
        margin-right: 0.25rem;
    }
}

.row-badge {
    flex: none;
    margin-right: -0.25rem;
    padding: 0 0.375rem;
    border-radius: 0.375rem;
    background: var(--tone-soft);
    color: var(--tone);
    font-weight: 600;
}

.selection-bar {
    padding: 0.25rem 1rem 0.75rem;
    border-top: var(--hairline);

    .button-row .button {
        flex: 1 1 auto;
        padding-inline: 0.5rem;
    }
}
