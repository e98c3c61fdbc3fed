/** HTML or SVG source that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

/** `false` and null insert nothing, so `condition && markup` works as it does in JSX. */
export type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return "";
  if (typeof value === "number") return String(Math.round(value * 100) / 100);
  if (typeof value === "string") return value.replace(/[&<>"]/g, (match) => ENTITIES[match] ?? "");
  return "source" in value ? value.source : value.map(serializeValue).join("");
}

/** A template tag that escapes every string, so a name stays text, and rounds numbers to 0.01. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = literals[0] ?? "";
  values.forEach((value, index) => {
    source += serializeValue(value) + literals[index + 1];
  });
  return { source };
}
