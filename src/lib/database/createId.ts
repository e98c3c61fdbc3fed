import { customAlphabet } from "nanoid/non-secure";

const generateId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 20);

/** Ids are also file names, so they use one letter case. They are unique, not secret. */
export function createId(): string {
  return generateId();
}
