dialog {
    padding: 0;
    border: 0;
    background: var(--color-background);
    color: inherit;
    outline: none;

    &::backdrop {
        background: var(--color-backdrop);
    }
}

.dialog {
    width: min(27rem, 100% - 1.5rem);
    max-width: none;
    margin: auto;
    border: var(--hairline);
    border-radius: 1.125rem;
    box-shadow: var(--shadow);
    animation: appear 0.12s ease-out;

    &.wide {
        width: min(54rem, 100% - 1.5rem);
    }
    > form {
        display: grid;
        grid-template-columns: 100%;
        gap: 0.875rem;
        padding: 1.25rem;
    }
}

.dialog-header {
    display: flex;
    align-items: center;
    gap: 0.75rem;

    h2 {
        flex: 1;
        font: 600 var(--font-header);
        overflow-wrap: anywhere;
    }
    .icon-button {
        align-self: start;
        margin-right: -0.375rem;
    }
}

.dialog-message {
    color: var(--color-secondary);
    overflow-wrap: anywhere;
    white-space: pre-line;
}

.dialog-actions {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: end;
    gap: 0.5rem;
    padding-top: 0.25rem;

    .plain:first-child {
        margin: 0 auto 0 -0.5rem;
    }
}

.menu-layer {
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
    background: none;

    &::backdrop {
        background: none;
    }
}

.menu {
    width: 15rem;
    max-height: calc(100% - 1rem);
    padding: 0.3125rem;
    overflow-y: auto;
    border: var(--hairline);
    border-radius: var(--radius);
    background: var(--color-background);
    box-shadow: var(--shadow);

    button {
        display: flex;
        align-items: center;
        gap: 0.625rem;
        width: 100%;
        min-height: 2.25rem;
        padding: 0 0.625rem;
        border-radius: 0.5rem;
        outline-offset: -2px;
    }
    button:hover,
    button:focus-visible {
        background: var(--color-card);
    }
    .icon {
        color: var(--color-muted);
    }
    [data-destructive="true"],
    [data-destructive="true"] .icon {
        color: var(--color-error);
    }
}

.toast {
    inset: auto 0 1.5rem;
    align-items: center;
    gap: 0.75rem;
    max-width: min(34rem, 100% - 1.5rem);
    min-height: 2.75rem;
    margin-inline: auto;
    padding: 0.375rem 1rem;
    border: 0;
    border-radius: var(--radius);
    background: var(--color-foreground);
    box-shadow: var(--shadow);
    color: var(--color-background);
    overflow-wrap: anywhere;
    animation: appear 0.12s ease-out;

    &:popover-open {
        display: flex;
    }
    .button {
        margin-right: -0.5rem;
        color: var(--color-accent-soft);
        font: 600 var(--font-small);
        text-decoration: underline;
        text-underline-offset: 0.2em;
    }
}

.shortcut-groups {
    columns: 14rem;
    column-gap: 2rem;

    section {
        padding-bottom: 1rem;
        break-inside: avoid;
    }
    dl > div,
    dd {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 0.25rem;
        min-height: 1.75rem;
    }
    dd {
        flex: none;
        color: var(--color-muted);
        font: var(--font-label);
    }
}

.qr-code {
    width: min(17rem, 100%);
    margin-inline: auto;
    border: var(--hairline);
    border-radius: var(--radius);
    background: white;
    fill: black;
    shape-rendering: crispEdges;
}

.large-type {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0.5rem;
    padding: 0;
    list-style: none;

    li {
        display: grid;
        justify-items: center;
        width: 4.5rem;
        padding: 0.5rem 0;
        border-radius: var(--radius);
        background: var(--color-card);
        counter-increment: character;
    }
    li::after {
        content: counter(character);
        color: var(--color-muted);
        font: var(--font-label);
    }
    code {
        font-size: 2.75rem;
        line-height: 1.3;
        white-space: pre;
    }
}

@keyframes appear {
    from {
        translate: 0 0.375rem;
    }
}
