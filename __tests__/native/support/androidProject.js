import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {listFiles, readText} from './projectFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

// Elements become arrays, and attributes lose their namespace prefix.
const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  isArray: (name, jsonPath, isLeafNode, isAttribute) => !isAttribute,
  removeNSPrefix: true,
});

const readRootElement = (...segments) => {
  const shouldValidate = true;
  const xml = parser.parse(readText(...segments), shouldValidate);
  return Object.values(xml)[0][0];
};

export const readManifest = sourceSet =>
  readRootElement('android/app/src', sourceSet, 'AndroidManifest.xml');

// reference has the form @xml/name.
export const readXmlResource = reference =>
  readRootElement(RESOURCE_DIRECTORY, `${reference.slice(1)}.xml`);

export const listDefinedResources = () =>
  listFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(file => {
    const [directoryType] = path.basename(path.dirname(file)).split('-');
    if (directoryType !== 'values') {
      return `@${directoryType}/${path.parse(file).name}`;
    }
    return Object.entries(readRootElement(file)).flatMap(([type, elements]) =>
      elements.map(element => `@${type}/${element.name}`),
    );
  });

const listValues = node =>
  typeof node === 'object' ? Object.values(node).flatMap(listValues) : [node];

// Omits the resources of the platform (@android:) and of AppCompat (abc_).
export const listReferencedResources = () =>
  listFiles('android/app/src', /\.xml$/)
    .flatMap(file => listValues(readRootElement(file)))
    .filter(value => /^@\w+\/(?!abc_)/.test(value));
