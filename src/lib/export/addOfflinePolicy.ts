const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src data: blob:",
  "font-src data:",
  "style-src 'unsafe-inline'",
  "script-src 'unsafe-inline'",
  "form-action 'none'",
].join("; ");

/** Prefixes a page with a policy that blocks every request. Parsers ignore the second doctype. */
export function addOfflinePolicy(html: string): string {
  return `<!doctype html><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">${html}`;
}
