/** The part of the untyped `xcode` package that the syntax check uses. */
declare module 'xcode' {
  export interface ProjectObjects {
    PBXGroup: Record<string, { path?: string; children: { value: string }[] }>;
    PBXFileReference: Record<string, { path: string; sourceTree: string }>;
  }

  interface Project {
    hash: { project: { objects: ProjectObjects } };
    parseSync(): Project;
    getFirstProject(): { firstProject: { mainGroup: string } };
  }

  const xcode: { project(filePath: string): Project };
  export default xcode;
}
