import assert from 'node:assert';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';

const PROJECT_PATH = 'ios/Highseat.xcodeproj/project.pbxproj';
const SOURCE_DIRECTORIES = [
  'ios/Highseat',
  'ios/HighseatWidgets',
  'ios/Shared',
];

/** The fields of the project, its groups, file references and build files that this check reads. */
interface ProjectObject {
  mainGroup?: string;
  children?: string[];
  path?: string;
  sourceTree?: string;
  fileRef?: string;
}

type ObjectsById = Record<string, ProjectObject>;

/** Omits build products and the files that `pod install` creates. */
function listFileReferences(
  objects: ObjectsById,
  id: string,
  directory: string,
): { id: string; path: string }[] {
  const object = objects[id];
  assert(object, `${PROJECT_PATH} has no object with the id ${id}`);
  if (object.sourceTree !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const path = join(directory, object.path ?? '');
  return object.children
    ? object.children.flatMap(childId =>
        listFileReferences(objects, childId, path),
      )
    : [{ id, path }];
}

function listSourcePaths(): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory)
      .filter(fileName => /\.(mm|swift)$/.test(fileName))
      .map(fileName => join(directory, fileName)),
  );
}

/** Fails when the project does not parse, references a missing file or omits a source file. */
export function checkXcodeProject(): void {
  const { objects, rootObject } = parse(readFileSync(PROJECT_PATH, 'utf8')) as {
    objects: ObjectsById;
    rootObject: string;
  };
  const mainGroupId = objects[rootObject]?.mainGroup;
  assert(mainGroupId, `${PROJECT_PATH} has no main group`);
  const references = listFileReferences(objects, mainGroupId, 'ios');

  for (const { path } of references) {
    assert(existsSync(path), `${PROJECT_PATH} references missing file ${path}`);
  }

  const builtIds = Object.values(objects).map(object => object.fileRef);
  const builtPaths = references
    .filter(({ id }) => builtIds.includes(id))
    .map(({ path }) => path);
  for (const path of listSourcePaths()) {
    assert(builtPaths.includes(path), `No Xcode target compiles ${path}`);
  }
}
