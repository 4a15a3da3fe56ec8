.workspace {
    display: flex;
    height: 100dvh;

    main {
        display: grid;
        flex: 1;
        grid-template: 100% / clamp(21rem, 31vw, 30rem) 1fr;
    }
}

.list-pane,
.note-pane {
    display: flex;
    flex-direction: column;
}

.list-pane {
    border-right: var(--hairline);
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
    .workspace main {
        grid-template-columns: 23rem 1fr;
    }
}

/* The open note covers the list, which keeps its scroll position. */
@media (width < 45rem) {
    .workspace main {
        grid-template-columns: 100%;
    }
    .list-pane,
    .note-pane {
        grid-area: 1 / 1;
        border: 0;
    }
    .list-pane[inert] {
        visibility: hidden;
    }
}
