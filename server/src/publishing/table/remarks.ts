const LABEL = /^(\*|(nota|catatan|sumber|note|source)s?\s*:)/i;

/**
 * Finds the footer below a table, and the title above its repeated headings.
 * Words alone in any other row may be half a record, so they are not remarks.
 */
export function remarksIn(
  rows: string[][],
  isHeadings: (cells: string[]) => boolean,
): Map<number, string> {
  const remarks: [number, string][] = [];
  let sinceRecord: [number, string][] = [];
  let isApart = false;
  rows.forEach((cells, index) => {
    const filled = cells.filter(cell => cell.trim());
    const text = filled.length === 1 ? filled[0].trim() : '';
    if (filled.length === 0) {
      isApart = true;
    } else if (LABEL.test(text) || (isApart && text.includes(' '))) {
      isApart = true;
      sinceRecord.push([index, text]);
    } else {
      if (sinceRecord.length > 0 && isHeadings(cells)) {
        sinceRecord.forEach(remark => remarks.push(remark));
      }
      isApart = false;
      sinceRecord = [];
    }
  });
  return new Map([...remarks, ...sinceRecord]);
}
