import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";

import { HELP_SECTIONS } from "./help-sections";

/** Short explanations, each with an example. */
export function HelpScreen(): ReactNode {
    return (
        <Screen title="Help">
            <ScrollContent>
                {HELP_SECTIONS.map(({ icon, tone, title, paragraphs, example }) => (
                    <View key={title} className="mb-2 gap-2.5 rounded-lg bg-card p-3.5">
                        <View className="flex-row items-center gap-3">
                            <IconTile name={icon} tone={tone} />
                            <Text variant="bodyStrong" role="heading" className="flex-1">
                                {title}
                            </Text>
                        </View>
                        {paragraphs.map((paragraph) => (
                            <Text key={paragraph} variant="small" color="secondary">
                                {paragraph}
                            </Text>
                        ))}
                        <View className="gap-0.5 rounded-md bg-background px-3 py-2.5">
                            <Text variant="label" color="muted">
                                Example
                            </Text>
                            <Text variant="small">{example}</Text>
                        </View>
                    </View>
                ))}
            </ScrollContent>
        </Screen>
    );
}
