.page-content {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 46rem);
    grid-auto-rows: max-content;
    justify-content: center;
    gap: 1.25rem;
    padding: 1.75rem var(--gutter) 4rem;
    overflow-y: auto;
    outline: none;

    &.wide {
        grid-template-columns: minmax(0, 60rem);
    }
    .empty-state {
        padding-block: 1rem 0.5rem;
    }
    .empty-state p {
        max-width: 28rem;
    }
}

.page-message {
    color: var(--color-secondary);
    font: var(--font-body);
}

.columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
    align-items: start;
    gap: 1.25rem;
}

.pairing {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 1.5rem;
    padding: clamp(1rem, 3vw, 1.5rem);
    border-radius: 1.125rem;

    .value-row,
    .field {
        background: var(--color-background);
    }
    .value-text code {
        font-size: 0.75rem;
        line-height: 1.4;
        word-break: break-all;
        user-select: all;
    }
}

.pairing-text {
    display: grid;
    flex: 1 1 18rem;
    gap: 0.75rem;
    color: var(--color-secondary);

    h2 {
        color: var(--color-foreground);
        font: 600 var(--font-title);
        letter-spacing: -0.015em;
    }
}

.code-form {
    display: flex;
    align-items: start;
    gap: 0.5rem;

    .labeled-field {
        flex: 1;
    }
    .button {
        margin-top: 1.5rem;
    }
}

.version-card {
    padding: 0.875rem 1rem;
    border: 2px solid transparent;
    font: var(--font-body);
    line-height: 1.6;
    overflow-wrap: anywhere;

    &[data-in-use="true"] {
        border-color: var(--color-accent);
    }
    p {
        white-space: pre-wrap;
        unicode-bidi: plaintext;
    }
    mark {
        border-radius: 0.1875rem;
        background: var(--color-due-soft);
        color: var(--color-due);
    }
}

.version-tags {
    display: flex;
    flex-wrap: wrap;
    gap: 0.125rem 0.5rem;
    padding-top: 0.5rem;
    color: var(--color-accent);
    font: var(--font-meta);
}

.versions {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    gap: 1rem;

    > :first-child {
        flex: 1 1 14rem;
        max-height: 60dvh;
        overflow-y: auto;
    }
    .sidebar-row {
        padding-block: 0.5rem;
    }
}

.version-view {
    display: grid;
    flex: 3 1 20rem;
    gap: 0.75rem;
}

.progress-view,
.load-progress {
    display: grid;
    gap: 0.375rem;
    width: 100%;
    color: var(--color-muted);
    font: var(--font-meta);
}

.file-heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.75rem;

    .row-label {
        flex-basis: 10rem;
    }
    h2 {
        font: 600 var(--font-header);
    }
}
