import { LABEL_TEXT } from '@/theme/plan';

const LINE_WIDTH = 92;
const MOST_LINES = 3;

/** Upper bounds, in ems, on the glyphs of Inter SemiBold. Labels are placed before they are drawn. */
function emsOf(glyph: string): number {
  if (" .,:;'’!|iIjl".includes(glyph)) return 0.32;
  if ('frt1-()/'.includes(glyph)) return 0.46;
  if ('mwMW@%жмфшщыюЖМФШЩЫЮœæŒÆ'.includes(glyph)) return 1.04;
  if (glyph >= '\u0900') return glyph.length > 1 ? 1.4 : 1.08;
  return glyph === glyph.toLowerCase() ? 0.64 : 0.76;
}

export function textWidth(text: string): number {
  let ems = 0;
  for (const glyph of text) ems += emsOf(glyph);
  return Math.ceil(ems * LABEL_TEXT.fontSize);
}

/** How many UTF-16 units of `text` fit in `width`. */
function fitting(text: string, width: number): number {
  let ems = width / LABEL_TEXT.fontSize;
  let length = 0;
  for (const glyph of text) {
    ems -= emsOf(glyph);
    if (ems < 0) break;
    length += glyph.length;
  }
  return length;
}

/** Breaks at spaces where it can, and ends with an ellipsis if the lines run out. */
export function wrapText(text: string, mostLines = MOST_LINES, width = LINE_WIDTH): string[] {
  const lines: string[] = [];
  let rest = text.trim().replace(/\s+/g, ' ');
  while (rest) {
    // One long word may run over, since it reads badly when cut.
    const longest = fitting(rest, width * 1.4);
    if (lines.length === mostLines - 1) {
      lines.push(longest === rest.length ? rest : `${rest.slice(0, longest).trimEnd()}…`);
      break;
    }
    let end = fitting(rest, width);
    if (end < rest.length) end = rest.lastIndexOf(' ', end);
    if (end < 0) end = Math.min(`${rest} `.indexOf(' '), longest);
    lines.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return lines;
}
