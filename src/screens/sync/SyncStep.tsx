import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";

const MAX_SQUARE_SIZE = 264;

interface SyncStepProps {
    title: string;
    message: string;
    /** Renders the content of the square, whose side is `size` points. */
    renderSquare(size: number): ReactNode;
}

/** The layout that the code and the scanner share: a square above an instruction. */
export function SyncStep({ title, message, renderSquare, children }: PropsWithChildren<SyncStepProps>): ReactNode {
    const { width, height } = useWindowDimensions();
    const size = Math.round(Math.min(MAX_SQUARE_SIZE, width - 64, height * 0.36));
    return (
        <ScrollContent>
            <View className="items-center gap-2 pt-8">
                <View className="mb-4 overflow-hidden rounded-xl bg-card" style={{ width: size + 2, height: size + 2 }}>
                    {renderSquare(size)}
                </View>
                <Text variant="title" role="heading" className="text-center">
                    {title}
                </Text>
                <Text color="secondary" className="mb-2 w-full max-w-80 text-center">
                    {message}
                </Text>
                {children}
            </View>
        </ScrollContent>
    );
}
