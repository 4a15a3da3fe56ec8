import { useId, useState, type ComponentProps, type ReactNode } from "react";

import { IconButton } from "./Button";

/** Keeps the browser from correcting, completing or spell-checking what is typed. */
export const PLAIN_INPUT_PROPS = { autoComplete: "off", autoCapitalize: "off", autoCorrect: "off", spellCheck: false };

interface TextFieldProps extends ComponentProps<"input"> {
    label: string;
    hint?: string;
    error?: string | null;
    onChangeText(text: string): void;
    trailing?: ReactNode;
}

/** A labeled input, with its hint or error beneath. */
export function TextField({ label, hint, error, onChangeText, trailing, ...props }: TextFieldProps): ReactNode {
    const id = useId();
    return (
        <div className="labeled-field">
            <label htmlFor={id}>{label}</label>
            <div className="field">
                <input
                    id={id}
                    {...PLAIN_INPUT_PROPS}
                    aria-invalid={Boolean(error)}
                    aria-describedby={`${id}-note`}
                    onChange={(event) => onChangeText(event.target.value)}
                    {...props}
                />
                {trailing}
            </div>
            <div id={`${id}-note`}>{error ? <FormError message={error} /> : <p className="hint">{hint}</p>}</div>
        </div>
    );
}

/** A password input with a button that shows its text. */
export function PasswordField(props: Omit<TextFieldProps, "trailing">): ReactNode {
    const [isVisible, setIsVisible] = useState(false);
    const toggle = (
        <IconButton
            icon={isVisible ? "hide" : "show"}
            label={isVisible ? "Hide what is typed" : "Show what is typed"}
            isRepeatable
            onClick={() => setIsVisible(!isVisible)}
        />
    );
    return <TextField type={isVisible ? "text" : "password"} trailing={toggle} {...props} />;
}

/** Why a form was refused. Renders nothing for null. */
export function FormError({ message }: { message: string | null }): ReactNode {
    return (
        message !== null && (
            <p className="form-error" role="alert">
                {message}
            </p>
        )
    );
}

interface SwitchProps {
    label: string;
    isOn: boolean;
    hidesLabel?: boolean;
    onChange(isOn: boolean): unknown;
}

/** An on-off switch with its label. */
export function Switch({ label, isOn, hidesLabel = false, onChange }: SwitchProps): ReactNode {
    return (
        <label className="switch">
            <span className={hidesLabel ? "visually-hidden" : undefined}>{label}</span>
            <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
        </label>
    );
}

interface SegmentsProps<Value> {
    label: string;
    options: readonly { value: Value; label: string; count?: string }[];
    value: Value;
    onChange(value: Value): unknown;
}

/** A row of buttons, of which one is chosen. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactNode {
    return (
        <div className="segments" role="group" aria-label={label}>
            {options.map((option) => (
                <button
                    key={option.label}
                    type="button"
                    aria-pressed={option.value === value}
                    onClick={() => onChange(option.value)}
                >
                    {option.label} {option.count && <span className="count">{option.count}</span>}
                </button>
            ))}
        </div>
    );
}
