body {
    background: var(--color-background);
    color: var(--color-foreground);
}
