import { open } from 'node:fs/promises';

import type { ReadRange } from '../../domain/charts/chartArchive';

export function createFileRangeReader(filePath: string): ReadRange {
  return async (offset, length) => {
    const file = await open(filePath);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.buffer.slice(0, bytesRead);
    } finally {
      await file.close();
    }
  };
}
