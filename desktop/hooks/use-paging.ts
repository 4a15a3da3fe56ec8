import { useEffect, useRef, useState, type RefObject } from "react";

export interface Paging {
    visibleCount: number;
    /** For an empty element after the last row. The next page is added when it scrolls into view. */
    sentinelRef: RefObject<HTMLDivElement | null>;
}

/** Returns how many of `totalCount` rows to render. The row at `requiredIndex` is always among them. */
export function usePaging(totalCount: number, pageSize: number, requiredIndex = 0): Paging {
    const [requestedCount, setRequestedCount] = useState(pageSize);
    const sentinelRef = useRef<HTMLDivElement>(null);
    const visibleCount = Math.min(totalCount, Math.max(requestedCount, requiredIndex + 1));

    useEffect(() => {
        if (sentinelRef.current === null || visibleCount === totalCount) {
            return;
        }
        const observer = new IntersectionObserver((entries) => {
            if (entries.some((entry) => entry.isIntersecting)) {
                setRequestedCount(visibleCount + pageSize);
            }
        });
        observer.observe(sentinelRef.current);
        return () => observer.disconnect();
    }, [visibleCount, totalCount, pageSize]);

    return { visibleCount, sentinelRef };
}
