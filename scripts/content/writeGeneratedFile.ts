import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Writes `content` to `relativePath` under the repository root, creating its directories. */
export function writeGeneratedFile(relativePath: string, content: string | Uint8Array): void {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}
