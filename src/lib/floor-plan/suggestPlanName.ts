import { MAX_NAME_LENGTH } from "~/lib/limits";

/** Leaves room for the page number of a PDF. */
const MAX_SUGGESTION_LENGTH = MAX_NAME_LENGTH - 12;

/** What cameras, scanners and messengers call their files. */
const GENERATED_NAME_PATTERN =
  /^(img|image|dsc[nf]?|pxl|photo|picture|screen ?shot|scan|scanned document|document|download|file|untitled|unnamed|whatsapp image)(?![a-z])/i;

/** Digits, dates and UUIDs. */
const IDENTIFIER_PATTERN = /^(?=.*\d)[\da-f .:()-]+$/i;

/** Returns a scan name made from `fileName`, or null if the file name says nothing about the place. */
export function suggestPlanName(fileName: string | null): string | null {
  const stem = (fileName ?? "").replace(/\.[^.]*$/, "");
  // A hyphen separates words only in a name that has no other separator.
  const words = stem.replace(/[ _]/.test(stem) ? /[\s_]+/g : /-+/g, " ").trim();
  if (GENERATED_NAME_PATTERN.test(words) || IDENTIFIER_PATTERN.test(words)) return null;
  const [firstCharacter, ...otherCharacters] = [...words].slice(0, MAX_SUGGESTION_LENGTH);
  return firstCharacter ? firstCharacter.toUpperCase() + otherCharacters.join("").trimEnd() : null;
}
