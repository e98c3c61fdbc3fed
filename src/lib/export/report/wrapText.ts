/**
 * The report is paginated before a browser has measured it, so it breaks its own lines. Each class
 * of characters gets a width, in em, a little above its usual width in the report's fonts.
 */
const NARROW_CHARACTERS = " !',.:;Iijl|’";
const SLIM_CHARACTERS = "()-/1Jfrt";
const WIDE_CHARACTERS = "%@MWmw—…ÆæŒœ";
/** Before each space, unless a unit follows, which stays with its number. */
const WORD_BOUNDARY = /(?= (?!(?:dBm|m|ft)\b))/;

const LAST_LATIN_CODE_POINT = 0x24f;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.31;
  if (SLIM_CHARACTERS.includes(character)) return 0.46;
  if (WIDE_CHARACTERS.includes(character)) return 1.1;
  // Emoji and ideographs are the widest of what falls back to a system font.
  if (character.charCodeAt(0) > LAST_LATIN_CODE_POINT) return 1.3;
  return character === character.toLowerCase() ? 0.65 : 0.8;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSize;
}

function wrapParagraph(paragraph: string, fontSize: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const word of paragraph.split(WORD_BOUNDARY)) {
    const pieces = estimateTextWidth(word, fontSize) > maxWidth ? [...word] : [word];
    for (const piece of pieces) {
      const pieceWidth = estimateTextWidth(piece, fontSize);
      if (lineWidth + pieceWidth > maxWidth) {
        lines.push(line.trim());
        line = "";
        lineWidth = 0;
      }
      line += piece;
      lineWidth += pieceWidth;
    }
  }
  return [...lines, line.trim()];
}

/** Breaks `text` into lines of at most `maxWidth`: at spaces, or inside a word that is too long. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => wrapParagraph(paragraph, fontSize, maxWidth));
}
