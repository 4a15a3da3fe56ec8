.search-bar {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.875rem 1rem 0.5rem;

    input {
        font: var(--font-body);
    }
    .field .icon-button {
        --icon-size: 1.125rem;
        width: 1.75rem;
        height: 1.75rem;
        margin-right: -0.375rem;
    }
}

.suggestions {
    display: flex;
    gap: 0.375rem;
    padding: 0.125rem 2rem 0.375rem 1rem;
    overflow-x: auto;
    scroll-padding-inline: 2rem;
    scrollbar-width: none;
    mask-image: linear-gradient(to left, transparent, black 2rem);

    .chip {
        max-width: none;
    }
}

.list-header .section-header {
    padding: 0 0.75rem 0.125rem 1.25rem;
}

.day-range {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
    padding: 0.125rem 1rem 0.5rem;
    font: var(--font-meta);

    .field {
        flex-basis: 10.5rem;
        height: 2.25rem;
        padding-inline: 0.625rem 0.375rem;
    }
}

.segments {
    display: flex;
    margin: 0.125rem 1rem 0.25rem;
    padding: 0.1875rem;
    border-radius: 0.625rem;
    background: var(--color-card);

    button {
        flex: 1;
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
