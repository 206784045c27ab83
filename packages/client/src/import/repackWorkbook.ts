import { checkLimit } from '@logbook/core/import/limits';
import { damagedWorkbook } from '@logbook/core/import/table/workbookTable';
import { strFromU8, strToU8 } from 'fflate';
import type { ZipReader } from '../transfer/ZipReader';
import { ZipWriter } from '../transfer/ZipWriter';

const NEEDED =
  /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|(styles|sharedStrings)\w*\.xml|(work|chart)sheets\/[^/]+\.xml)$/i;
/** Formatting leaves empty cells and rows out to the sheet's very edge. */
const EMPTY_CELL = /<(?:\w{1,20}:)?c\s[^<>]*\/>/g;
const EMPTY_ROW = /<(?:\w{1,20}:)?row\s[^<>]*(?:\/>|><\/(?:\w{1,20}:)?row>)/g;
const ROW_OR_CELL = /<(?:[^\s<>:]*:)?(row|c)(?=[\s>/])([^<>]*)>/g;
const PLAIN_ATTRIBUTES = /^(?:\s+[\w:]+=(?:"[^"]*"|'[^']*')){0,40}\s*\/?$/;
const ADDRESS = /[\s:]r=["']([^"']*)/g;

/** How many cells the library would make of a sheet: it fills in every one up to the furthest. */
async function extentOf(xml: string, pause: () => Promise<void>): Promise<number> {
  let [rows, lastColumn] = [0, ''];
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    // A row without a number follows the one before it.
    if (tag === 'row' && ++rows % 50 === 0) await pause();
    if (!PLAIN_ATTRIBUTES.test(attributes)) throw damagedWorkbook();
    for (const [, address = ''] of attributes.matchAll(ADDRESS)) {
      const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (!digits) throw damagedWorkbook();
      rows = Math.max(rows, Number(digits));
      if (letters.padStart(3) > lastColumn.padStart(3)) lastColumn = letters;
    }
    checkLimit('rows', rows);
  }
  const columns = Array.from(lastColumn).reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  );
  checkLimit('columns', columns);
  // A row costs about as much as ten cells, even when it is empty.
  return rows * Math.max(columns, 10);
}

/** A sheet that is listed many times would be read as often. */
function refuseRepeatedSheets(relationships: string): void {
  const targets = Array.from(
    relationships.matchAll(/Target\s*=\s*["']?([^"'\s>]*)/g),
    ([, path = '']) => path,
  );
  const names = new Set(
    targets.map((path) => (path.includes('&') ? '&' : path.replace(/^\/?(xl\/)?/, ''))),
  );
  if (names.size < targets.length) throw damagedWorkbook();
}

/**
 * The parts of a workbook that hold its cells, within the limits, as an archive with no compression.
 * Left to itself, read-excel-file unpacks everything whatever its size, and unpacks large parts in
 * a Worker made from a blob, which Hermes lacks and the web app's security policy forbids.
 */
export async function repackWorkbook(
  zip: ZipReader,
  pause: () => Promise<void>,
): Promise<Uint8Array> {
  const paths = zip.paths.filter((path) => NEEDED.test(path));
  checkLimit(
    'workbookBytes',
    paths.reduce((sum, path) => sum + zip.sizeOf(path), 0),
  );
  const pieces: Uint8Array[] = [];
  const archive = new ZipWriter(async (piece) => void pieces.push(piece), 0, pause);
  let cells = 0;
  for (const path of paths) {
    const xml = strFromU8(await zip.read(path, pause))
      .replace(EMPTY_CELL, '')
      .replace(EMPTY_ROW, '');
    checkLimit('workbookCells', (cells += await extentOf(xml, pause)));
    if (path.endsWith('.rels')) refuseRepeatedSheets(xml);
    await archive.addStored(path, strToU8(xml));
  }
  await archive.end();

  const bytes = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}
