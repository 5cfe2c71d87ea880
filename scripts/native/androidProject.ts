import assert from 'node:assert/strict';
import path from 'node:path';

import {
  assertPathExists,
  findCaptures,
  listPaths,
  readText,
  readXml,
} from './project';

const SOURCE_DIRECTORY = 'android/app/src/main';
const MANIFEST = `${SOURCE_DIRECTORY}/AndroidManifest.xml`;
const BUILD_SCRIPT = 'android/app/build.gradle';

/** Defined by AppCompat. */
const LIBRARY_RESOURCE = /^\w+\/abc_/;

export function checkAndroidProject(): string {
  const resourceFiles = listPaths(`${SOURCE_DIRECTORY}/res`).filter(filePath =>
    filePath.endsWith('.xml'),
  );
  const resources = new Set(resourceFiles.flatMap(listDefinedResources));

  for (const filePath of [MANIFEST, ...resourceFiles]) {
    for (const name of findCaptures(readXml(filePath), /[">]@(\w+\/\w+)/g)) {
      assert(
        resources.has(name) || LIBRARY_RESOURCE.test(name),
        `${filePath} names @${name}, which is not defined`,
      );
    }
  }
  assertSourcesExist();
  return `manifest and ${resources.size} resources`;
}

/** Returns names in the form `type/name`. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.basename(filePath, '.xml')}`];
  }
  return [...readXml(filePath).matchAll(/<(\w+) name="(\w+)"/g)]
    .filter(([, element]) => element !== 'item')
    .map(([, element, name]) => `${element}/${name}`);
}

function assertSourcesExist(): void {
  const buildScript = readText(BUILD_SCRIPT);
  const [namespace] = findCaptures(buildScript, /namespace "(.+)"/g);
  assert(namespace, `${BUILD_SCRIPT} has no namespace`);
  const packagePath = namespace.replaceAll('.', '/');

  for (const name of findCaptures(readXml(MANIFEST), /:name="\.(\w+)"/g)) {
    assertPathExists(
      `${SOURCE_DIRECTORY}/java/${packagePath}/${name}.kt`,
      MANIFEST,
    );
  }
  for (const directory of findCaptures(buildScript, /srcDir "(.+)"/g)) {
    assertPathExists(path.join('android/app', directory), BUILD_SCRIPT);
  }
}
