import type { ComponentProps, ReactNode } from "react";

import type { Suggestion } from "@/hooks/use-suggestions";
import { formatNumber } from "@/models/text";

import { PLAIN_INPUT_PROPS } from "./Fields";
import { scrollIntoView } from "./move-focus";

/** The suggestions of one input. */
export interface SuggestionList {
    id: string;
    suggestions: readonly Suggestion[];
    /** The one that the arrow keys have reached. */
    activeSuggestion: Suggestion | undefined;
}

interface SuggestionsProps {
    list: SuggestionList;
    label: string;
    onSelect: (tag: string) => void;
}

/** Returns the props that tie an input to its `Suggestions`. */
export function buildComboboxProps({ id, suggestions, activeSuggestion }: SuggestionList): ComponentProps<"input"> {
    return {
        ...PLAIN_INPUT_PROPS,
        role: "combobox",
        "aria-autocomplete": "list",
        "aria-controls": id,
        "aria-expanded": suggestions.length > 0,
        "aria-activedescendant": activeSuggestion && `${id}-active`,
    };
}

/** A row of tag chips. It ignores the second click of a double click, since the first one replaces the chips. */
export function Suggestions({
    list: { id, suggestions, activeSuggestion },
    label,
    onSelect,
}: SuggestionsProps): ReactNode {
    return (
        <div
            id={id}
            className="suggestions"
            role="listbox"
            aria-label={label}
            tabIndex={-1}
            hidden={suggestions.length === 0}
        >
            {suggestions.map((tag) => (
                <div
                    key={tag.name}
                    ref={tag === activeSuggestion ? scrollIntoView : null}
                    id={tag === activeSuggestion ? `${id}-active` : undefined}
                    className="chip"
                    role="option"
                    aria-selected={tag === activeSuggestion}
                    onClick={(event) => event.detail <= 1 && onSelect(tag.name)}
                >
                    <bdi>{tag.name}</bdi>{" "}
                    {tag.itemCount !== undefined && <span className="count">{formatNumber(tag.itemCount)}</span>}
                </div>
            ))}
        </div>
    );
}
