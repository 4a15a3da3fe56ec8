@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";

@source "./src";
@plugin "./tailwind-colors.ts";

/* In px, because 1rem is 14 on native and 16 in a browser. */
@theme inline {
    --spacing: 4px;
    --radius-sm: 6px;
    --radius-md: 9px;
    --radius-lg: 12px;
    --radius-xl: 22px;
    --radius-full: 999px;
}
