import { strToU8, zipSync } from 'fflate';

type Cell = string | number | boolean | Date;

const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string): string {
  if (cell instanceof Date)
    return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" t="${typeof cell === 'boolean' ? 'b' : 'n'}"><v>${Number(cell)}</v></c>`;
}

function rowXml(cells: Cell[], index: number): string {
  const xml = cells.map((cell, column) =>
    cellXml(cell, String.fromCharCode(65 + column) + (index + 1)),
  );
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** An .xlsx file. A sheet is given by its name, as rows or as the XML of its rows. */
export function workbookOf(sheets: Record<string, Cell[][] | string>): Buffer {
  const all = Object.entries(sheets);
  const each = (xml: (name: string, number: number) => string): string =>
    all.map(([name], index) => xml(name, index + 1)).join('');
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONSHIP}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  all.forEach(([, rows], index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
      level: 1,
    }),
  );
}
