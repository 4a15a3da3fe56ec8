.workspace {
    display: flex;
    height: 100dvh;

    main {
        display: grid;
        flex: 1;
        grid-template: auto minmax(0, 1fr) / var(--list-width) 1fr;
    }
    [role="search"] {
        grid-area: 1 / 1;
    }
}

.list-pane,
.note-pane {
    display: flex;
    flex-direction: column;
}

.list-pane {
    grid-area: 2 / 1;
}

.note-pane {
    grid-area: 1 / 2 / -1;
    min-height: 0;
    border-left: var(--hairline);
}

.note-pane.page {
    grid-column: 1 / -1;
    border: 0;
}

@media (width >= 64rem) {
    .sidebar {
        position: static;
        display: flex;
        flex: none;
    }
    [popovertarget] {
        display: none;
    }
}

/* The sidebar becomes a drawer. */
@media (width < 64rem) {
    :root {
        --list-width: 22rem;
    }
    .sidebar {
        display: none;
        inset: 0 auto 0 0;
    }
    .sidebar:popover-open {
        display: flex;
    }
    .sidebar::backdrop {
        background: var(--color-backdrop);
    }
    .editor {
        width: calc(100% - var(--list-width));
    }
}

/* The open note covers the list, which keeps its scroll position. */
@media (width < 45rem) {
    .workspace main {
        grid-template-columns: 100%;
    }
    .note-pane {
        grid-column: 1;
        border: 0;
    }
    .list-pane[inert],
    [role="search"]:has(~ .list-pane[inert]) {
        visibility: hidden;
    }
    .editor {
        width: 100%;
    }
}
