import assert from 'node:assert/strict';
import path from 'node:path';

import { type Objects, project, type Section } from 'xcode';

import { resolvePath } from './project';

export const XCODE_PROJECT = 'ios/Fieldtally.xcodeproj/project.pbxproj';

const PATH_SETTINGS = ['INFOPLIST_FILE', 'SWIFT_OBJC_BRIDGING_HEADER'];

/** Paths are relative to the root of the repository. */
export interface XcodeProject {
  /** Every file that the project names, except the output of CocoaPods and Xcode. */
  referencedPaths: string[];
  compiledPaths: string[];
  resourcePaths: string[];
}

export function readXcodeProject(): XcodeProject {
  const { objects } = project(resolvePath(XCODE_PROJECT)).parseSync().hash
    .project;

  const filePaths = listObjects(objects.PBXFileReference)
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => file.path)
    .filter(filePath => !filePath.includes('Target Support Files'));
  const settingPaths = listObjects(objects.XCBuildConfiguration).flatMap(
    ({ buildSettings }) =>
      PATH_SETTINGS.flatMap(key => buildSettings[key] ?? []),
  );

  return {
    referencedPaths: [...filePaths, ...settingPaths].map(convertPath),
    compiledPaths: listPhasePaths(objects, objects.PBXSourcesBuildPhase),
    resourcePaths: listPhasePaths(objects, objects.PBXResourcesBuildPhase),
  };
}

function listPhasePaths(
  objects: Objects,
  phases: Objects['PBXSourcesBuildPhase'],
): string[] {
  return listObjects(phases)
    .flatMap(phase => phase.files)
    .map(file => getObject(objects.PBXBuildFile, file.value).fileRef)
    .map(id => convertPath(getObject(objects.PBXFileReference, id).path));
}

function listObjects<Value extends object>(section: Section<Value>): Value[] {
  return Object.values(section).filter(
    (value): value is Value => typeof value === 'object',
  );
}

function getObject<Value extends object>(
  section: Section<Value>,
  id: string,
): Value {
  const value = section[id];
  assert(typeof value === 'object', `${XCODE_PROJECT} has no object id=${id}`);
  return value;
}

function convertPath(quotedPath: string): string {
  return path.join('ios', quotedPath.replaceAll('"', ''));
}
