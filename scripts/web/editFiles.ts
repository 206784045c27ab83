import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function editFiles(folder: string, pattern: string, edit: (text: string) => string): void {
  for (const name of globSync(pattern, { cwd: folder })) {
    const file = path.join(folder, name);
    writeFileSync(file, edit(readFileSync(file, 'utf8')));
  }
}
