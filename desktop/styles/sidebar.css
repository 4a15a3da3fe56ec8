.sidebar {
    flex-direction: column;
    width: var(--sidebar-width);
    height: 100dvh;
    padding: 0;
    border: 0;
    border-right: var(--hairline);
    background: var(--color-card);
    color: inherit;
    overflow-y: auto;

    nav {
        padding: 0 0.625rem;
    }
}

.sidebar-row {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    width: 100%;
    min-height: 2.125rem;
    padding: 0 0.625rem;
    border-radius: 0.5rem;
    outline-offset: -2px;

    .icon,
    .hash {
        flex: none;
        width: 1.125rem;
        color: var(--color-muted);
        text-align: center;
    }
    &:hover {
        background: var(--hover-color);
    }
    &[aria-current="true"] {
        background: var(--color-accent-soft);
        color: var(--color-accent);
        font-weight: 600;
    }
    &[aria-current="true"] :is(.icon, .hash, .count) {
        color: inherit;
    }
}

.badge {
    min-width: 1.25rem;
    padding: 0.125rem 0.375rem;
    border-radius: 1rem;
    background: var(--color-due);
    color: var(--color-background);
    font: 600 var(--font-label);
    text-align: center;
}

.tag-list {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 10rem;
    padding-top: 1rem;

    .section-header {
        padding: 0 0.75rem 0 1.25rem;
    }
    .field {
        margin: 0.125rem 0.625rem 0.5rem;
    }
    p {
        padding: 0.5rem 1.25rem;
        color: var(--color-muted);
    }
}

.tag-rows {
    flex: 1;
    padding: 0 0.625rem 0.5rem;
    overflow-y: auto;

    .sidebar-row {
        min-height: 2rem;
    }
}

.open-file {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 0.5rem;
    padding: 0.75rem 0.75rem 0.75rem 1.25rem;
    border-top: var(--hairline);
    color: var(--color-muted);
    font: var(--font-label);

    strong {
        display: block;
        overflow: hidden;
        color: var(--color-foreground);
        font: 600 var(--font-meta);
        text-overflow: ellipsis;
        white-space: nowrap;
    }
}

/* The tools button takes the place of the count. */
.tag-row {
    position: relative;

    .icon-button {
        --icon-size: 1rem;
        position: absolute;
        inset: 0.125rem 0.125rem auto auto;
        width: 1.75rem;
        height: 1.75rem;
        opacity: 0;
    }
    &:is(:hover, :has(:focus-visible)) .icon-button {
        opacity: 1;
    }
    &:is(:hover, :has(:focus-visible)):has(.icon-button) .count {
        opacity: 0;
    }
}

.sidebar .sidebar-tools {
    padding-block: 0.5rem;
    border-top: var(--hairline);
}
