import { FormatError } from '../archives/bytes';
import type { ManifestFacts } from './apk-facts';
import { parseBinaryXml, type XmlDocument, type XmlElement } from './binary-xml';
import { VALUE_TYPES } from './resource-chunks';

/** From `android.R.attr`. */
const ATTRIBUTE_IDS = {
  label: 0x01010001,
  name: 0x01010003,
  permission: 0x01010006,
  enabled: 0x0101000e,
  priority: 0x0101001c,
  minSdkVersion: 0x0101020c,
  versionCode: 0x0101021b,
  targetSdkVersion: 0x01010270,
};
const COMPONENT_NAMES = new Set(['activity', 'activity-alias', 'service', 'receiver', 'provider']);
const MAIN_ACTION = 'android.intent.action.MAIN';
const LAUNCHER_CATEGORIES = [
  'android.intent.category.LAUNCHER',
  'android.intent.category.LEANBACK_LAUNCHER',
  'android.intent.category.HOME',
];
/** Android documents 999 as the highest priority for apps; ordinary filters have 0. */
const MIN_HIGH_PRIORITY = 100;
/** Bounds the size of cached facts. */
const MAX_LIST_LENGTH = 2000;

type AttributeName = keyof typeof ATTRIBUTE_IDS;

interface ElementNode {
  element: XmlElement;
  children: ElementNode[];
}

interface IntentFilter {
  component: XmlElement;
  element: XmlElement;
  actions: string[];
  categories: string[];
}

export interface Manifest {
  facts: ManifestFacts;
  /** Set if the label is a reference into the resource table. */
  labelResourceId: number | null;
  isMalformed: boolean;
}

export const EMPTY_MANIFEST_FACTS: ManifestFacts = {
  packageName: '',
  versionCode: 0,
  isSplit: false,
  targetSdk: 1,
  label: null,
  permissions: [],
  sdk23Permissions: [],
  componentPermissions: [],
  actions: [],
  priorityActions: [],
  activityCount: 0,
  hasLauncherIcon: false,
};

function buildTree({ elements }: XmlDocument): ElementNode | undefined {
  const ancestors: ElementNode[] = [];
  for (const element of elements) {
    const node = { element, children: [] };
    ancestors[element.depth] = node;
    if (element.depth > 0) {
      ancestors[element.depth - 1]?.children.push(node);
    }
  }
  return ancestors[0];
}

function listChildren(parent: ElementNode, ...names: string[]): ElementNode[] {
  return parent.children.filter(({ element }) => names.includes(element.name));
}

function getText(document: XmlDocument, element: XmlElement, name: AttributeName): string | null {
  return document.findAttributeById(element, ATTRIBUTE_IDS[name])?.text ?? null;
}

function getInteger(
  document: XmlDocument,
  element: XmlElement,
  name: AttributeName,
): number | null {
  const value = document.findAttributeById(element, ATTRIBUTE_IDS[name]);
  return value && value.type >= VALUE_TYPES.firstInteger && value.type <= VALUE_TYPES.lastInteger
    ? value.data | 0
    : null;
}

function listIntentFilters(document: XmlDocument, component: ElementNode): IntentFilter[] {
  // Android reads these two elements' `android:name` by name, unlike a component's or a permission's.
  const listNames = (filter: ElementNode, elementName: string): string[] =>
    listChildren(filter, elementName).map(
      ({ element }) =>
        document.findTextByName(element, 'android', 'name') ??
        getText(document, element, 'name') ??
        '',
    );
  return listChildren(component, 'intent-filter').map((filter) => ({
    component: component.element,
    element: filter.element,
    actions: listNames(filter, 'action'),
    categories: listNames(filter, 'category'),
  }));
}

function isLauncherFilter(document: XmlDocument, filter: IntentFilter): boolean {
  return (
    filter.component.name.startsWith('activity') &&
    filter.actions.includes(MAIN_ACTION) &&
    filter.categories.some((category) => LAUNCHER_CATEGORIES.includes(category)) &&
    getInteger(document, filter.component, 'enabled') !== 0
  );
}

function listPlatformActions(filters: readonly IntentFilter[]): string[] {
  return filters.flatMap(({ actions }) => actions).filter((name) => name.startsWith('android.'));
}

/** Throws `FormatError` or `RangeError` if `bytes` is no binary manifest at all. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const document = parseBinaryXml(bytes);
  const root = buildTree(document);
  if (root?.element.name !== 'manifest') {
    throw new FormatError(`Root element is "${root?.element.name}", expected "manifest"`);
  }
  let { isMalformed } = document;

  function createList(values: readonly (string | null)[]): string[] {
    const list = [...new Set(values)].filter((value) => value !== null).sort();
    isMalformed ||= list.length > MAX_LIST_LENGTH;
    return list.slice(0, MAX_LIST_LENGTH);
  }
  const listTexts = (nodes: readonly ElementNode[], name: AttributeName): string[] =>
    createList(nodes.map(({ element }) => getText(document, element, name)));

  // Android reads only the first <application>.
  const applications = listChildren(root, 'application').slice(0, 1);
  const components = applications
    .flatMap(({ children }) => children)
    .filter(({ element }) => COMPONENT_NAMES.has(element.name));
  const filters = components.flatMap((component) => listIntentFilters(document, component));
  const priorityFilters = filters.filter(
    ({ element }) => (getInteger(document, element, 'priority') ?? 0) >= MIN_HIGH_PRIORITY,
  );
  const launcherFilter = filters.find((filter) => isLauncherFilter(document, filter));
  // The launcher shows the activity's label if it has one.
  const label = [launcherFilter?.component, applications[0]?.element]
    .map((element) => element && document.findAttributeById(element, ATTRIBUTE_IDS.label))
    .find(Boolean);
  const sdk = listChildren(root, 'uses-sdk').pop()?.element;
  const targetSdk =
    sdk &&
    (getInteger(document, sdk, 'targetSdkVersion') ?? getInteger(document, sdk, 'minSdkVersion'));

  const facts: ManifestFacts = {
    packageName: document.findTextByName(root.element, null, 'package') ?? '',
    versionCode: getInteger(document, root.element, 'versionCode') ?? 0,
    isSplit: Boolean(document.findTextByName(root.element, null, 'split')),
    targetSdk: targetSdk ?? 1,
    label: label?.text ?? null,
    permissions: listTexts(listChildren(root, 'uses-permission'), 'name'),
    sdk23Permissions: listTexts(
      listChildren(root, 'uses-permission-sdk-23', 'uses-permission-sdk-m'),
      'name',
    ),
    componentPermissions: listTexts([...applications, ...components], 'permission'),
    actions: createList(listPlatformActions(filters)),
    priorityActions: createList(listPlatformActions(priorityFilters)),
    activityCount: components.filter(({ element }) => element.name === 'activity').length,
    hasLauncherIcon: launcherFilter !== undefined,
  };
  const labelResourceId = label?.type === VALUE_TYPES.reference ? label.data : null;
  return { facts, labelResourceId, isMalformed };
}
