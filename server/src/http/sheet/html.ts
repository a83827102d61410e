/** HTML that is safe as it stands. */
export interface Markup {
  markup: string;
}

type Piece = Markup | Piece[] | string | number | false;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function markupOf(piece: Piece = false): string {
  if (Array.isArray(piece)) {
    return piece.map(markupOf).join('');
  }
  if (typeof piece === 'object') {
    return piece.markup;
  }
  return piece === false
    ? ''
    : String(piece).replace(/[&<>"]/g, sign => ENTITIES[sign]);
}

/** A template in which every value stays text, unless it is `Markup` itself. */
export const html = (
  parts: TemplateStringsArray,
  ...pieces: Piece[]
): Markup => ({
  markup: parts.map((part, index) => part + markupOf(pieces[index])).join(''),
});
