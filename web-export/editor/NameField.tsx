import type { VNode } from "preact";
import { useId, useState } from "preact/hooks";

import { MAX_NAME_LENGTH } from "~/lib/limits";
import { validateName } from "~/lib/scans/validateName";

import { t } from "../i18n";

interface NameFieldProps {
  label: string;
  name: string;
  /** Receives every valid name as it is typed. */
  onChange: (name: string) => void;
}

/** Invalid text is explained and never applied. It reverts once the field loses focus. */
export function NameField({ label, name, onChange }: NameFieldProps): VNode {
  const inputId = useId();
  const errorId = useId();
  const [draft, setDraft] = useState<string | null>(null);
  const error = draft === null ? null : validateName(draft);

  function handleInput(text: string): void {
    setDraft(text);
    if (validateName(text) === null) onChange(text.trim());
  }

  return (
    <div className="field">
      <label className="label" htmlFor={inputId}>
        {label}
      </label>
      <input
        id={inputId}
        type="text"
        autoComplete="off"
        value={draft ?? name}
        aria-invalid={error !== null}
        aria-describedby={errorId}
        onInput={(event) => handleInput(event.currentTarget.value)}
        onBlur={() => setDraft(null)}
      />
      {error && (
        <span id={errorId} role="alert" className="caption" data-tone="danger">
          {t(`common:nameError.${error}`, { max: MAX_NAME_LENGTH })}
        </span>
      )}
    </div>
  );
}
