// Formats that climbers keep logs in, but that aren't read. Each is named, with what to do.
import { ValidationError } from '../../validation';

const SAVE_AS = 'Open it in your spreadsheet, save it as .xlsx or CSV, and choose that file.';

function refuse(format: string, remedy = SAVE_AS): never {
  throw new ValidationError(`This is ${format}, which can’t be imported. ${remedy}`);
}

/** `start` is the file's first four bytes, as characters. */
export function refuseOtherBinary(start: string): void {
  if (start === '\xD0\xCF\x11\xE0') refuse('an old Excel file (.xls), or one with a password');
  if (start === '%PDF') refuse('a PDF file', 'Choose the log as .xlsx or CSV.');
  if (/^(\xFF\xD8\xFF|\x89PNG)/.test(start)) refuse('a picture', 'Choose the log as .xlsx or CSV.');
}

export function refuseOtherText(start: string): void {
  if (/^\s*(\{\s*["}]|\[\s*[[\]{"])/.test(start)) {
    refuse('a JSON file', 'Export the log as CSV or .xlsx instead, or convert it to CSV.');
  }
  if (/^\s*<(\?xml|!doctype|html|table)/i.test(start)) refuse('an XML or HTML file');
}

/** For a zip archive that isn't an .xlsx workbook, by the paths in it. */
export function refuseOtherArchive(paths: string[]): never {
  if (paths.includes('content.xml')) refuse('an OpenDocument file (.ods)');
  if (paths.some((path) => /\.iwa$|Index\.zip$/.test(path))) {
    refuse('a Numbers file (.numbers)', 'In Numbers, choose File, Export To, then Excel or CSV.');
  }
  if (paths.includes('xl/workbook.bin')) refuse('a binary Excel file (.xlsb)');
  refuse('a zip archive', 'Unpack it, and choose the .xlsx or CSV file inside.');
}
