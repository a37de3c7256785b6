import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import plist from 'plist';
import {readText, resolvePath} from './projectFiles';

const {objects, rootObject} = parse(
  readText('ios/Sandglow.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

const getObjects = ids => ids.map(id => objects[id]);

// A reference's path is relative to the group that contains it.
const resolveReference = id => {
  const groupId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  const directory = groupId ? resolveReference(groupId) : resolvePath('ios');
  return path.join(directory, objects[id].path ?? '');
};

const getConfigurations = owner =>
  getObjects(objects[owner.buildConfigurationList].buildConfigurations);

export const getTarget = name =>
  getObjects(project.targets).find(target => target.name === name);

export const getPhases = target => getObjects(target.buildPhases);

export const getPhase = (target, isa) =>
  getPhases(target).find(phase => phase.isa === isa);

export const listPhaseFiles = (target, isa) =>
  getObjects(getPhase(target, isa).files)
    .map(buildFile => resolveReference(buildFile.fileRef))
    .sort();

export const listDependencies = target =>
  getObjects(target.dependencies).map(dependency => objects[dependency.target]);

export const listProjectConfigurationFiles = () =>
  getConfigurations(project).map(configuration =>
    resolveReference(configuration.baseConfigurationReference),
  );

export const getBuildSetting = (target, key) => {
  const [debugValue, releaseValue] = getConfigurations(target).map(
    configuration => configuration.buildSettings[key],
  );
  if (debugValue !== releaseValue) {
    throw new Error(
      `${key} is ${debugValue} in Debug but ${releaseValue} in Release`,
    );
  }
  return releaseValue;
};

export const readPlist = file => plist.parse(readText('ios', file));

export const readInfoPlist = target =>
  readPlist(getBuildSetting(target, 'INFOPLIST_FILE'));
