import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { LocalFile } from '@/device/files';

export const INVENTORY_HEADER = 'VIN,Year,Make,Model,Price';

export function writeInventoryFile(lines: string[]): LocalFile {
  const name = 'stock.csv';
  const uri = path.join(mkdtempSync(path.join(tmpdir(), 'kickstand-')), name);
  writeFileSync(uri, lines.join('\n'));
  return { uri, name, type: 'text/csv' };
}
