.icon {
    flex: none;
    width: var(--icon-size, 1.125rem);
    height: var(--icon-size, 1.125rem);
    background: currentColor;
    mask-size: contain;
    forced-color-adjust: preserve-parent-color;
}

[data-icon="alert"] {
    mask-image: url("ionicons/dist/svg/alert-circle-outline.svg");
}
[data-icon="back"] {
    mask-image: url("ionicons/dist/svg/chevron-back.svg");
}
[data-icon="calendar"] {
    mask-image: url("ionicons/dist/svg/calendar-outline.svg");
}
[data-icon="check"] {
    mask-image: url("ionicons/dist/svg/checkmark.svg");
}
[data-icon="chevron"] {
    mask-image: url("ionicons/dist/svg/chevron-down.svg");
}
[data-icon="clear"] {
    mask-image: url("ionicons/dist/svg/close-circle.svg");
}
[data-icon="command"] {
    mask-image: url("ionicons/dist/svg/terminal-outline.svg");
}
[data-icon="copy"] {
    mask-image: url("ionicons/dist/svg/copy-outline.svg");
}
[data-icon="due"] {
    mask-image: url("ionicons/dist/svg/alarm-outline.svg");
}
[data-icon="file"] {
    mask-image: url("ionicons/dist/svg/folder-open-outline.svg");
}
[data-icon="link"] {
    mask-image: url("ionicons/dist/svg/link-outline.svg");
}
[data-icon="locked"] {
    mask-image: url("ionicons/dist/svg/lock-closed.svg");
}
[data-icon="menu"] {
    mask-image: url("ionicons/dist/svg/menu-outline.svg");
}
[data-icon="moon"] {
    mask-image: url("ionicons/dist/svg/moon-outline.svg");
}
[data-icon="note"] {
    mask-image: url("ionicons/dist/svg/document-text-outline.svg");
}
[data-icon="notes"] {
    mask-image: url("ionicons/dist/svg/albums-outline.svg");
}
[data-icon="path"] {
    mask-image: url("ionicons/dist/svg/folder-outline.svg");
}
[data-icon="search"] {
    mask-image: url("ionicons/dist/svg/search-outline.svg");
}
[data-icon="shield"] {
    mask-image: url("ionicons/dist/svg/shield-checkmark-outline.svg");
}
[data-icon="sort"] {
    mask-image: url("ionicons/dist/svg/swap-vertical.svg");
}
[data-icon="sun"] {
    mask-image: url("ionicons/dist/svg/sunny-outline.svg");
}
[data-icon="tags"] {
    mask-image: url("ionicons/dist/svg/pricetags-outline.svg");
}
[data-icon="timeline"] {
    mask-image: url("ionicons/dist/svg/time-outline.svg");
}
[data-icon="unlocked"] {
    mask-image: url("ionicons/dist/svg/lock-open.svg");
}
