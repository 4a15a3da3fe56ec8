import type { ReactNode } from "react";
import { Text as InlineText } from "react-native";

import { useOpenLink } from "@/actions/use-open-link";
import { splitTextAtLinks } from "@/models/links";

import { acceptTap } from "../controls/tap-guard";

/** The children of a `Text`: `text`, with its links opening on a tap. */
export function LinkedText({ text }: { text: string }): ReactNode {
    const openLink = useOpenLink();
    return splitTextAtLinks(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
            segmentText
        ) : (
            <InlineText
                key={index}
                role="link"
                className="text-accent underline"
                onPress={(event) => acceptTap(event) && openLink(url)}
            >
                {segmentText}
            </InlineText>
        ),
    );
}
