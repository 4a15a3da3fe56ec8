.search-bar {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.875rem 1rem 0.5rem;

    input {
        font: var(--font-body);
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

.search-bar [data-primary] {
    width: 2.5rem;
    height: 2.5rem;
    background: var(--color-accent);
    color: var(--color-on-accent);

    &:hover {
        background: color-mix(in srgb, var(--color-accent) 88%, var(--color-foreground));
    }
}

.list-header .section-header {
    flex-wrap: wrap;
    padding: 0 0.75rem 0.125rem 1.25rem;

    h1 {
        flex: 1 1 auto;
    }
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

.list-header .segments {
    margin: 0.125rem 1rem 0.375rem;
}

.list-notices {
    display: grid;
    gap: 0.5rem;
    padding: 0.125rem 1rem 0.375rem;

    &:empty {
        display: none;
    }
    .notice {
        padding: 0.375rem 0.375rem 0.375rem 0.75rem;
        font: var(--font-meta);
    }
}
