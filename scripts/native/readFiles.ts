import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Searches directory recursively. Each returned path starts with directory. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => path.join(directory, relativePath));
}
