import { MAX_NAME_LENGTH } from "~/lib/limits";

export type NameError = "empty" | "tooLong";

/** Surrounding white space is not part of a name, and an emoji counts as one character. */
export function validateName(text: string): NameError | null {
  const characterCount = [...text.trim()].length;
  if (characterCount === 0) return "empty";
  return characterCount > MAX_NAME_LENGTH ? "tooLong" : null;
}
