.start {
    display: grid;
    grid-template-rows: auto 1fr auto;
    min-height: 100dvh;

    main {
        align-self: center;
        width: min(44rem, 100%);
        margin: 0 auto;
        padding: 0 1rem 2rem;
    }
    .progress-view {
        max-width: 18rem;
    }
    footer {
        display: flex;
        justify-content: center;
        gap: 0.5rem;
        padding: 1.5rem 1rem;
        color: var(--color-muted);
        font: var(--font-meta);
    }
    footer .icon {
        color: var(--color-success);
    }
}

.drop-zone {
    padding-block: 3.5rem;
    border: 1.5px dashed color-mix(in srgb, var(--color-muted) 40%, transparent);
    border-radius: 1.5rem;
    background: var(--color-card);
    overflow-wrap: anywhere;

    h1 {
        font: 600 var(--font-title);
        letter-spacing: -0.015em;
    }
    p {
        max-width: 28rem;
        font: var(--font-body);
    }
    code {
        color: var(--color-muted);
    }
}

.steps {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
    gap: 1.5rem;
    padding: 2rem 1rem 0;
    color: var(--color-muted);
    font: var(--font-meta);
    list-style: none;

    li {
        position: relative;
        padding-left: 2.125rem;
        counter-increment: step;
    }
    li::before {
        content: counter(step);
        position: absolute;
        left: 0;
        width: 1.5rem;
        padding-block: 0.25rem;
        border-radius: 50%;
        background: var(--color-accent-soft);
        color: var(--color-accent);
        font: 600 var(--font-label);
        text-align: center;
    }
    strong {
        display: block;
        padding-block: 0.125rem;
        color: var(--color-foreground);
        font: 600 var(--font-small);
    }
}

.drop-overlay {
    position: fixed;
    inset: 0;
    display: grid;
    padding: 1rem;
    background: color-mix(in srgb, var(--color-background) 80%, transparent);
    backdrop-filter: blur(12px);

    .empty-state {
        border: 2px dashed var(--color-accent);
        border-radius: 1.5rem;
        pointer-events: none;
    }
}

.loading :is(.sidebar, .list-pane) {
    padding: var(--bar-height) 0.625rem 0;
}

.loading .list-pane {
    grid-row: 1 / -1;
}

.skeleton-rows {
    display: grid;
    gap: 0.5rem;
    align-content: start;
    overflow: hidden;
    animation: pulse 0.8s ease-in-out infinite alternate;

    div {
        height: 5rem;
        border-radius: var(--radius);
        background: var(--hover-color);
    }
    .sidebar & div {
        height: 1.875rem;
    }
}

@keyframes pulse {
    to {
        opacity: 0.45;
    }
}
