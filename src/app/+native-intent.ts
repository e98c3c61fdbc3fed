import { isLinkUrl } from "~/lib/signal/parseLinkUrl";

/** A link URL carries a sample and never navigates. If it launched the app, the hub opens. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isLinkUrl(path)) return path;
  return initial ? "/" : null;
}
