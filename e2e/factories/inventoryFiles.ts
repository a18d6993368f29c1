import type { LocalFile } from '@/device/files';

import { writeLocalFile } from './files';

export const INVENTORY_HEADER = 'VIN,Year,Make,Model,Price';

export function writeInventoryFile(lines: string[]): LocalFile {
  return writeLocalFile('stock.csv', 'text/csv', lines.join('\n'));
}
