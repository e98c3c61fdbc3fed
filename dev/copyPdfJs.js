/** Hermes cannot compile PDF.js, so the browser preview loads it as static files, not from Metro. */
const { cpSync } = require("node:fs");
const path = require("node:path");

const packageDirectory = path.dirname(require.resolve("pdfjs-dist/package.json"));

for (const entry of ["build/pdf.min.mjs", "build/pdf.worker.min.mjs", "standard_fonts"]) {
  const destination = path.join(__dirname, "public/pdfjs", path.basename(entry));
  cpSync(path.join(packageDirectory, entry), destination, { recursive: true });
}
