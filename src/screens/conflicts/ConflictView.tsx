import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useConfirm } from "@/actions/use-action-menu";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { Button } from "@/components/controls/Button";
import { Row, SwitchRow } from "@/components/controls/Row";
import { DeletedVersionCard, MaskedVersionCard, VersionCard } from "@/components/history/VersionCard";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import { useConflictReview, type ConflictQueue, type ConflictReview } from "@/hooks/use-conflicts";
import { useRunAction } from "@/hooks/use-run-action";
import { CONFLICT_TITLE, explainConflict } from "@/models/conflict-text";
import type { Conflict } from "@/models/history";
import type { Item } from "@/models/item";
import type { MarkedVersion } from "@/models/version-diff";
import { useStackNavigation } from "@/routing/routes";
import { CHROME_FONT_SCALE } from "@/styles/typography";

/** In points at 100% text. Below it, a footer of three buttons would leave no room for the versions. */
const MIN_HEIGHT_FOR_FOOTER = 600;

interface SideProps {
    item: Item;
    /** Null while masked. */
    version: MarkedVersion | null;
    isInUse: boolean;
}

interface ChoicesProps {
    review: ConflictReview;
    isDeleted: boolean;
    onCombine(): void;
}

function Side({ item, version, isInUse }: SideProps): ReactNode {
    const dates = useDateFormatter();

    function renderCard(): ReactNode {
        if (item.deletedAt !== null) {
            return <DeletedVersionCard />;
        }
        if (version === null) {
            return <MaskedVersionCard item={item} isInUse={isInUse} />;
        }
        return <VersionCard version={version} isInUse={isInUse} foldsSharedLines />;
    }

    const parts = [isInUse ? "In use" : "Other edit", dates.formatDateTime(item.updatedAt)];
    return (
        <>
            <SectionLabel label={[...parts, ...(item.cipher === null ? [] : ["Locked"])].join(" · ")} />
            {renderCard()}
        </>
    );
}

function Choices({ review, isDeleted, onCombine }: ChoicesProps): ReactNode {
    const runAction = useRunAction();
    const keepButton = (
        <Button
            label={isDeleted ? "Keep deleted" : "Keep in use"}
            variant="secondary"
            className="grow basis-32"
            onPress={() => runAction(review.keepCurrent)}
        />
    );
    if (review.versions === null) {
        return (
            <>
                <Button
                    label="Unlock to compare"
                    icon="lock-open-outline"
                    className="w-full"
                    onPress={() => runAction(review.reveal)}
                />
                {keepButton}
            </>
        );
    }
    if (isDeleted) {
        return (
            <>
                <Button label="Restore the edit" className="w-full" onPress={() => runAction(review.chooseOther)} />
                {keepButton}
            </>
        );
    }
    return (
        <>
            <Button label="Combine in the editor" className="w-full" onPress={onCombine} />
            {keepButton}
            <Button
                label="Use other edit"
                variant="secondary"
                className="grow basis-32"
                onPress={() => runAction(review.chooseOther)}
            />
        </>
    );
}

/** Both versions of one conflict, with the ways to end it. */
export function ConflictView({ conflict, queue }: { conflict: Conflict; queue: ConflictQueue }): ReactNode {
    const { entryId, currentItem, item } = conflict;
    const navigation = useStackNavigation();
    const runAction = useRunAction();
    const review = useConflictReview(conflict, useConfirm(), () => queue.expectChange(conflict));
    const showsSecret = review.hasLock && review.versions !== null;
    useScreenProtection(showsSecret);
    const { height, fontScale } = useWindowDimensions();
    const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;

    function openEditor(): void {
        queue.expectChange(conflict);
        navigation.navigate("Editor", { itemId: item.id, conflictId: entryId });
    }

    const choices = <Choices review={review} isDeleted={currentItem.deletedAt !== null} onCombine={openEditor} />;
    return (
        <Screen
            title={CONFLICT_TITLE}
            trailing={
                <Text
                    variant="small"
                    color="muted"
                    maxFontSizeMultiplier={CHROME_FONT_SCALE}
                    numberOfLines={1}
                    className="px-2.5"
                >
                    {queue.positionLabel}
                </Text>
            }
            footer={hasFooter && choices}
        >
            <ScrollContent>
                <Text color="secondary">{explainConflict(conflict)}</Text>
                <Side item={currentItem} version={review.versions?.current ?? null} isInUse />
                <Side item={item} version={review.versions?.other ?? null} isInUse={false} />
                <View className="gap-4 pt-5">
                    {showsSecret && (
                        <RowGroup>
                            <SwitchRow
                                icon="lock-closed-outline"
                                label="Lock the note"
                                description="One of these was locked. With the lock on, no unlocked copy stays."
                                isOn={review.locksResult}
                                onChange={review.setLocksResult}
                            />
                        </RowGroup>
                    )}
                    {!hasFooter && <View className="flex-row flex-wrap gap-2">{choices}</View>}
                    {queue.remainingCount > 1 && (
                        <RowGroup>
                            <Row icon="play-skip-forward-outline" label="Skip for now" onPress={queue.skipConflict} />
                            <Row
                                icon="checkmark-done-outline"
                                label="Keep all in use"
                                onPress={() => runAction(queue.dismissAll)}
                            />
                        </RowGroup>
                    )}
                </View>
            </ScrollContent>
        </Screen>
    );
}
