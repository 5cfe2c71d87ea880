import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { XMLValidator } from 'fast-xml-parser';

import { ROOT_DIRECTORY } from 'dev/scripts/python';

/** Resolves `segments` against the root of the repository. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns every path below `directory`, prefixed with `directory`. */
export function listPaths(directory: string): string[] {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  }).map(entry => path.join(directory, entry));
}

export function assertPathExists(filePath: string, referrer: string): void {
  assert(
    existsSync(resolvePath(filePath)),
    `${referrer} names ${filePath}, which does not exist`,
  );
}

/** Returns the text of `filePath`, and throws unless it is well-formed XML. */
export function readXml(filePath: string): string {
  const xml = readText(filePath);
  const result = XMLValidator.validate(xml);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return xml;
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export async function runCommand(
  executable: string,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
  });
  return stdout;
}

export function runReactNativeCli(cliArguments: string[]): Promise<string> {
  return runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    ...cliArguments,
  ]);
}
