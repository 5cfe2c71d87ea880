/** The part of the untyped `xcode` package that the checks use. */
declare module 'xcode' {
  /** Sections also hold a `<id>_comment` string for each object. */
  type Section<Value> = Record<string, Value | string>;

  interface Objects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string; sourceTree: string }>;
    PBXResourcesBuildPhase: Section<{ files: { value: string }[] }>;
    PBXSourcesBuildPhase: Section<{ files: { value: string }[] }>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, string> }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: Objects } } };
  };
}
