/* Makes a browser window resemble a phone: a narrow column, and inputs without the browser's own focus ring. */
body {
    max-width: 480px;
    margin: 0 auto;
    transform: translateX(0);
    box-shadow: 0 0 0 1px var(--color-border);
    -webkit-font-smoothing: antialiased;
}

input,
textarea {
    outline: none;
}
