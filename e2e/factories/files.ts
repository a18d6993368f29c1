import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { LocalFile } from '@/device/files';

export const PDF_CONTENT = '%PDF-1.7\n%%EOF\n';

/** Writes a temporary file, and returns it as the file picker would. */
export function writeLocalFile(name: string, type: string, content: string | Buffer): LocalFile {
  const uri = path.join(mkdtempSync(path.join(tmpdir(), 'kickstand-')), name);
  writeFileSync(uri, content);
  return { uri, name, type };
}

export function writePdfFile(name: string): LocalFile {
  return writeLocalFile(name, 'application/pdf', PDF_CONTENT);
}
