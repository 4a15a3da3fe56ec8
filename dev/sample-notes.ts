export interface Sample {
    ageHours: number;
    tags: string;
    text: string;
    dueInMonths?: number;
    isLocked?: boolean;
    /** The visible title of a locked note. */
    title?: string;
}

function joinLines(...lines: string[]): string {
    return lines.join("\n");
}

/** The notes of the `sample` seed. */
export const SAMPLES: Sample[] = [
    {
        ageHours: 0,
        tags: "recipe chicken",
        dueInMonths: 0,
        text: "Weeknight chicken curry\nhttps://cooking.example.com/curry\nHalve the chilli for the kids. Freezes well.",
    },
    {
        ageHours: 0.5,
        tags: "home pinned",
        text: "Shopping\n- [x] Chicken thighs\n- [x] Ginger\n- [ ] Coconut milk\n- [ ] Limes\n- [ ] Basmati rice",
    },
    { ageHours: 1.4, tags: "server work", text: "ssh -J bastion deploy@api-01" },
    { ageHours: 20, tags: "wifi home", isLocked: true, text: "amber-kettle-47-orchard" },
    {
        ageHours: 26,
        tags: "work login",
        isLocked: true,
        title: "Grafana",
        text: joinLines(
            "Site: https://grafana.example.com",
            "Username: admin",
            "Password: v0O-l1Iq!=Tz84",
            "Rotate it after the audit in spring. The read-only account is in the team wiki.",
        ),
    },
    {
        ageHours: 30,
        tags: "reading unread",
        text: "What a century of lighthouse logbooks says about the weather at sea\nhttps://harbour.example.org/essays/logbooks",
    },
    {
        ageHours: 44,
        tags: "work release",
        text: joinLines(
            "Release checklist",
            "- [x] Tag the commit",
            "- [x] Write the changelog",
            "- [ ] Restart the API",
            "- [ ] Tell support",
            "",
            "sudo systemctl restart api",
            "/etc/nginx/sites-enabled/api",
            "",
            "If it fails, see www.example.com/runbook or call +44 20 7946 0123.",
        ),
    },
    {
        ageHours: 50,
        tags: "admin travel",
        dueInMonths: 2,
        text: "Renew passport\nTwo photos, old passport, form from the post office.",
    },
    { ageHours: 100, tags: "tax", text: "~/Documents/tax/2026/receipts" },
    { ageHours: 118, tags: "server root work", isLocked: true, title: "Root on api-01", text: "root / 9vQ!t2-Lm8#xw" },
    {
        ageHours: 140,
        tags: "guests home",
        text: "Guest Wi-Fi\nNetwork: Orchard Guest\nPassword: pear;tree-2041\nThe router is behind the books in the hall.",
    },
    {
        ageHours: 160,
        tags: "kubernetes work",
        text: "kubectl -n payments logs deploy/checkout --since=1h | grep -v healthz\nWhy did the checkout restart?",
    },
    { ageHours: 190, tags: "Ёлка дом", text: "Ёлочные игрушки на чердаке" },
    { ageHours: 192, tags: "server logs work", text: "journalctl -u api --since today" },
    {
        ageHours: 310,
        tags: "dev sqlite",
        text: "How SQLite plans a query\nhttps://sqlite.example.org/queryplanner.html",
    },
    { ageHours: 520, tags: "server tls work", text: "Rotating TLS certificates\nhttps://wiki.example.com/ops/tls" },
    {
        ageHours: 700,
        tags: "Café travel",
        text: "Lisbon coffee\nThe one by the tram stop opens at seven. Ask for a bica.",
    },
    {
        ageHours: 930,
        tags: "server work",
        text: "Staging restarts every Sunday\nBetween 02:00 and 03:00, ask before you deploy.",
    },
    { ageHours: 1100, tags: "server nginx work", text: "/etc/nginx/sites-enabled/api" },
    { ageHours: 1300, tags: "home", dueInMonths: -2, text: "Book the boiler service" },
    { ageHours: 1500, tags: "serverless work", text: "Cold start checklist\nhttps://wiki.example.com/ops/cold-starts" },
    { ageHours: 1700, tags: "git dev", text: "git push --force-with-lease" },
    {
        ageHours: 2100,
        tags: "train travel",
        dueInMonths: 5,
        text: "Night train tickets go on sale\nhttps://rail.example.net/sleeper",
    },
    {
        ageHours: 2600,
        tags: "recipe soup",
        text: "Red lentil soup\nOne onion, two carrots, cumin, and lemon at the end.",
    },
    {
        ageHours: 2900,
        tags: "baking family autumn",
        text: joinLines(
            "Apple cake",
            "",
            "Heat the oven to 180 degrees. Beat the butter and sugar until pale, then add the eggs one by one.",
            "",
            "One thing matters: fold the flour in by hand, or the cake turns out flat. Bake it in a 2x3 tray -> 45 minutes.",
            "",
            "- [ ] 4 sharp apples, peeled and cut into thin wedges so that they soften",
            "- [ ] 200 g flour",
            "- [ ] Cinnamon",
            "",
            "Serves: 8",
        ),
    },
    { ageHours: 3100, tags: "سفر", text: "عنوان الفندق في عمّان\nشارع الرينبو، بجانب المكتبة القديمة" },
];
