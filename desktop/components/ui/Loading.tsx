import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";

/** Placeholders for `rowCount` rows that are loading. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
    return (
        <div className="skeleton-rows" aria-hidden>
            {Array.from({ length: rowCount }, (_, index) => (
                <div key={index} />
            ))}
        </div>
    );
}

interface ProgressBarProps {
    label: string;
    completedCount: number;
    totalCount: number;
}

/** A bar that fills as `completedCount` approaches `totalCount`. */
export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
    return <progress aria-label={label} value={completedCount} max={Math.max(totalCount, 1)} />;
}

/** Calls `onReach` when the end of a list comes near, and again if it is still near after `loadedCount` changes. */
export function ListEnd({ loadedCount, onReach }: { loadedCount: number; onReach: () => void }): ReactNode {
    const sentinelRef = useRef<HTMLDivElement>(null);
    const handleReach = useEffectEvent(onReach);

    useEffect(() => {
        const observer = new IntersectionObserver((entries) => entries.at(-1)?.isIntersecting && handleReach());
        observer.observe(sentinelRef.current as Element);
        return () => observer.disconnect();
    }, [loadedCount]);

    return <div ref={sentinelRef} className="sentinel" />;
}
