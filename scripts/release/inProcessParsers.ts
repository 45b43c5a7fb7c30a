/** Parsers that run in this process. Each returns one message for each error in a file. */

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser, Query } from 'web-tree-sitter';
import xcode, { type ProjectObjects } from 'xcode';

export async function findObjectiveCErrors(
  filePath: string,
): Promise<string[]> {
  await Parser.init();
  const language = await Language.load(
    require.resolve('tree-sitter-objc/tree-sitter-objc.wasm'),
  );
  // The parser has no preprocessor, so expand React Native's two macros here.
  const source = readFileSync(filePath, 'utf8')
    .replace('RCT_EXPORT_MODULE();', '')
    .replace(/RCT_EXPORT_METHOD\(([^{]+)\) \{/g, '- (void)$1 {');
  const tree = new Parser().setLanguage(language).parse(source);
  if (tree === null) {
    return ['the parser returned no tree'];
  }
  return new Query(language, '[(ERROR) (MISSING)] @error')
    .captures(tree.rootNode)
    .map(({ node }) => `syntax error on line ${node.startPosition.row + 1}`);
}

/** Lists the files under a group that are committed, which excludes Pods and build products. */
function listGroupFiles(
  objects: ProjectObjects,
  groupId: string,
  parentDirectory: string,
): string[] {
  const group = objects.PBXGroup[groupId];
  if (group.path === 'Pods') {
    return [];
  }
  const directory = path.join(parentDirectory, group.path ?? '');
  return group.children.flatMap(({ value: childId }) => {
    if (childId in objects.PBXGroup) {
      return listGroupFiles(objects, childId, directory);
    }
    const file = objects.PBXFileReference[childId];
    return file.sourceTree === '"<group>"'
      ? [path.join(directory, file.path.replaceAll('"', ''))]
      : [];
  });
}

/** Throws on a syntax error, and reports each referenced file that does not exist. */
export function findXcodeProjectErrors(filePath: string): string[] {
  const project = xcode.project(filePath).parseSync();
  return listGroupFiles(
    project.hash.project.objects,
    project.getFirstProject().firstProject.mainGroup,
    path.resolve(filePath, '../..'),
  )
    .filter(referencedPath => !existsSync(referencedPath))
    .map(referencedPath => `${referencedPath} does not exist`);
}
