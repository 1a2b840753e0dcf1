import path from 'node:path';
import xcodeJson from '@bacons/xcode/json';

import { readText } from './project-files.mjs';

export const PBXPROJ_PATH = 'ios/Stillpour.xcodeproj/project.pbxproj';

/** Read-only queries over the object graph of project.pbxproj. */
export class XcodeProject {
  #objects;
  #root;
  #filePathsById = new Map();

  constructor() {
    const { objects, rootObject } = xcodeJson.parse(readText(PBXPROJ_PATH));
    this.#objects = objects;
    this.#root = objects[rootObject];
    this.#indexFilePaths(this.#root.mainGroup, 'ios');
  }

  #indexFilePaths(id, parentDirectory) {
    const object = this.#objects[id];
    if (object?.sourceTree !== '<group>') {
      return;
    }
    const objectPath = path.join(parentDirectory, object.path ?? '');
    if (object.isa === 'PBXFileReference') {
      this.#filePathsById.set(id, objectPath);
    }
    object.children?.forEach(childId => this.#indexFilePaths(childId, objectPath));
  }

  listDanglingIds() {
    const referencedIds = new Set(JSON.stringify(this.#objects).match(/\b[0-9A-F]{24}\b/g));
    return [...referencedIds].filter(id => !(id in this.#objects));
  }

  /** Omits build products, and the files that `pod install` creates. */
  listFilePaths() {
    return [...this.#filePathsById.values()].filter(filePath => !filePath.startsWith('ios/Pods/'));
  }

  getTarget(name) {
    return this.#resolveIds(this.#root.targets).find(target => target.name === name);
  }

  listPhases(target) {
    return this.#resolveIds(target.buildPhases);
  }

  /** The paths of the files in the phases of `phaseType`. A build product has only its name. */
  listPhaseFiles(target, phaseType) {
    return this.listPhases(target)
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => this.#resolveIds(phase.files))
      .map(({ fileRef }) => this.#filePathsById.get(fileRef) ?? this.#objects[fileRef].path);
  }

  listDependencyNames(target) {
    return this.#resolveIds(target.dependencies).map(
      dependency => this.#objects[dependency.target].name,
    );
  }

  /** The target's settings merged over those of the project. */
  getBuildSettings(target, configurationName) {
    const [projectSettings, targetSettings] = [this.#root, target].map(
      owner =>
        this.#resolveIds(this.#objects[owner.buildConfigurationList].buildConfigurations).find(
          configuration => configuration.name === configurationName,
        ).buildSettings,
    );
    return { ...projectSettings, ...targetSettings };
  }

  #resolveIds(ids) {
    return ids.map(id => this.#objects[id]);
  }
}
