import {
  buildBinaryXml,
  buildResourceTable,
  LABEL_RESOURCE_ID,
  type XmlNode,
  type XmlOptions,
} from './resources';
import { buildPkcs7, buildSigningBlock } from './signatures';
import { buildZip, type EntryOptions, type ZipOptions } from './zip';

export interface ComponentOptions {
  tag: 'activity' | 'service' | 'receiver';
  /** Without `android.permission.`. */
  permission?: string;
  actions?: string[];
  categories?: string[];
  priority?: number;
  isEnabled?: boolean;
}

export interface ApkOptions {
  packageName?: string;
  versionCode?: number;
  splitName?: string;
  label?: string;
  targetSdk?: number;
  /** Without `android.permission.`. */
  permissions?: string[];
  /** Default: true. */
  hasLauncherIcon?: boolean;
  /** Beside the launcher activity. Default: 8. */
  extraActivityCount?: number;
  components?: ComponentOptions[];
  codeStrings?: string[];
  /** The signer's name for each scheme. Default: one v2 signer. */
  signers?: { v1?: string; v2?: string; v3?: string };
  extraEntries?: EntryOptions[];
  /** Overrides how the manifest is written to the archive. */
  manifestEntry?: Partial<EntryOptions>;
  xml?: XmlOptions;
  zip?: ZipOptions;
}

export const LAUNCHER_ACTIVITY: ComponentOptions = {
  tag: 'activity',
  actions: ['android.intent.action.MAIN'],
  categories: ['android.intent.category.LAUNCHER'],
};

function createNamedNodes(tag: string, names: readonly string[] = []): XmlNode[] {
  return names.map((name) => ({ tag, attributes: { name } }));
}

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

function createComponentNode(component: ComponentOptions, index: number): XmlNode {
  const { tag, permission, actions, categories, priority, isEnabled } = component;
  const filter = {
    tag: 'intent-filter',
    attributes: { priority },
    children: [...createNamedNodes('action', actions), ...createNamedNodes('category', categories)],
  };
  return {
    tag,
    attributes: {
      name: `.Component${index}`,
      permission: permission && qualifyPermission(permission),
      enabled: isEnabled,
    },
    children: actions ? [filter] : [],
  };
}

export function buildManifest(options: ApkOptions = {}): Uint8Array {
  const { hasLauncherIcon = true, extraActivityCount = 8, permissions = [] } = options;
  const components: ComponentOptions[] = [
    ...(hasLauncherIcon ? [LAUNCHER_ACTIVITY] : []),
    ...Array.from({ length: extraActivityCount }, () => ({ tag: 'activity' as const })),
    ...(options.components ?? []),
  ];
  const root: XmlNode = {
    tag: 'manifest',
    attributes: {
      versionCode: options.versionCode ?? 1,
      package: options.packageName ?? 'test.parapet.sample',
      split: options.splitName,
    },
    children: [
      { tag: 'uses-sdk', attributes: { targetSdkVersion: options.targetSdk ?? 34 } },
      ...createNamedNodes('uses-permission', permissions.map(qualifyPermission)),
      {
        tag: 'application',
        attributes: { label: { resourceId: LABEL_RESOURCE_ID } },
        children: components.map(createComponentNode),
      },
    ],
  };
  return buildBinaryXml(root, options.xml);
}

/** Builds an inert APK: its DEX file holds strings but no code, and its signatures are not valid. */
export function buildApk(options: ApkOptions = {}): Uint8Array {
  const { label = 'Sample', codeStrings = [], signers = { v2: 'Sample signer' } } = options;
  const entries: EntryOptions[] = [
    { name: 'AndroidManifest.xml', content: buildManifest(options), ...options.manifestEntry },
    { name: 'classes.dex', content: ['dex\n035', ...codeStrings, ''].join('\0') },
    { name: 'resources.arsc', content: buildResourceTable({ '': label }), isStored: true },
    ...(signers.v1 ? [{ name: 'META-INF/CERT.RSA', content: buildPkcs7(signers.v1) }] : []),
    ...(options.extraEntries ?? []),
  ];
  const signingBlock = (signers.v2 ?? signers.v3) ? buildSigningBlock(signers) : undefined;
  return buildZip(entries, { signingBlock, ...options.zip });
}
