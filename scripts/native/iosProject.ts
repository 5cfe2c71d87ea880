import assert from 'node:assert/strict';
import path from 'node:path';

import { readFileSync as readPlist } from 'simple-plist';

import {
  assertPathExists,
  findCaptures,
  listPaths,
  readText,
  readXml,
  resolvePath,
} from './project';
import { readXcodeProject, XCODE_PROJECT } from './xcodeProject';

const SOURCE_DIRECTORY = 'ios/Fieldtally';
const INFO_PLIST = `${SOURCE_DIRECTORY}/Info.plist`;

/** The icon package's pod copies these fonts into the app. */
const POD_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

interface InfoPlist {
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

export function checkIosProject(): string {
  const { referencedPaths, compiledPaths, resourcePaths } = readXcodeProject();
  for (const filePath of referencedPaths) {
    assertPathExists(filePath, XCODE_PROJECT);
  }

  for (const filePath of listPaths(SOURCE_DIRECTORY)) {
    if (filePath.endsWith('.swift')) {
      assert(compiledPaths.includes(filePath), `${filePath} is not compiled`);
    } else if (/\.(plist|xcprivacy)$/.test(filePath)) {
      readXml(filePath);
      readPlist(resolvePath(filePath));
    } else if (filePath.endsWith('.storyboard')) {
      checkStoryboard(filePath);
    } else if (filePath.endsWith('Contents.json')) {
      checkAssetContents(filePath);
    }
  }

  checkInfoPlist(resourcePaths);
  return `${compiledPaths.length} sources and ${resourcePaths.length} resources`;
}

function checkInfoPlist(resourcePaths: string[]): void {
  const info = readPlist<InfoPlist>(resolvePath(INFO_PLIST));
  const bundledNames = [...resourcePaths, ...listPaths(POD_FONT_DIRECTORY)].map(
    filePath => path.basename(filePath),
  );
  const storyboard = `${info.UILaunchStoryboardName}.storyboard`;
  for (const name of [storyboard, ...info.UIAppFonts]) {
    assert(
      bundledNames.includes(name),
      `${INFO_PLIST} names ${name}, which is not a resource of the app`,
    );
  }

  const classPattern = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g;
  for (const name of findCaptures(readText(INFO_PLIST), classPattern)) {
    assertPathExists(`${SOURCE_DIRECTORY}/${name}.swift`, INFO_PLIST);
  }
}

function checkStoryboard(filePath: string): void {
  const xml = readXml(filePath);
  const catalog = `${SOURCE_DIRECTORY}/Images.xcassets`;
  for (const name of findCaptures(xml, /<image name="(\w+)"/g)) {
    assertPathExists(`${catalog}/${name}.imageset`, filePath);
  }
  for (const name of findCaptures(xml, /<namedColor name="(\w+)"/g)) {
    assertPathExists(`${catalog}/${name}.colorset`, filePath);
  }
}

function checkAssetContents(filePath: string): void {
  const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
    readText(filePath),
  );
  for (const { filename } of images) {
    assertPathExists(path.join(path.dirname(filePath), filename), filePath);
  }
}
