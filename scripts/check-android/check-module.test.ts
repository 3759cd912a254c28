import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkModule } from './check-module';

const MANIFEST = 'android/src/main/AndroidManifest.xml';
const DEFINITION = 'android/src/main/java/SampleModule.kt';
const STRINGS = 'android/src/main/res/values/strings.xml';
const LINKED_CLASS_NAMES = ['app.sample.SampleModule'];

const MODULE_FILES = {
  'index.ts': `
    type SampleEvents = { onChange(): void };
    declare class SampleModule extends NativeModule<SampleEvents> {
      getCount(): number;
      readText(path: string): Promise<string>;
    }
    export const Sample = requireNativeModule<SampleModule>('Sample');`,
  'core/src/main/kotlin/Core.kt': '',
  'android/build.gradle': `namespace 'app.sample'\nmain.java.srcDir '../core/src/main/kotlin'`,
  [MANIFEST]: `
    <!-- <service android:name=".RemovedService" /> -->
    <service
      android:label="@string/label" android:name=".SampleService">
      <meta-data android:name="key" android:resource="@xml/service" />
    </service>`,
  [DEFINITION]: `package app.sample
class SampleModule : Module() {
    override fun definition() = ModuleDefinition {
        Name("Sample")
        Events("onChange")
        Function("getCount") { R.string.label + android.R.string.ok }
        AsyncFunction("readText") Coroutine { path: String -> "file://" + path }
    }
}`,
  'android/src/main/java/SampleService.kt': 'package app.sample\nclass SampleService',
  [STRINGS]: '<resources><string name="label">Sample</string></resources>',
  'android/src/main/res/xml-v31/service.xml': '<service />',
};

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'parapet-module-'));
  for (const [filePath, text] of Object.entries(MODULE_FILES)) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), text);
  }
});

afterEach(() => rmSync(directory, { recursive: true }));

it('accepts a consistent module', () => {
  expect(checkModule(directory, LINKED_CLASS_NAMES)).toEqual([]);
});

it('reports a module that is not autolinked', () => {
  expect(checkModule(directory, [])).toEqual([expect.stringContaining('not autolinked')]);
});

it.each([
  [MANIFEST, '.SampleService', '.Missing', 'class app.sample.Missing, which does not exist'],
  [MANIFEST, '@xml/service', '@xml/missing', 'resource @xml/missing, which does not exist'],
  [STRINGS, 'label', 'title', 'resource @string/label, which does not exist'],
  [DEFINITION, 'R.string.label', 'R.layout.missing', 'resource @layout/missing'],
  [DEFINITION, '"Sample"', '"Other"', 'Name Sample is in TypeScript but not in Kotlin'],
  [DEFINITION, 'AsyncFunction', '// AsyncFunction', 'AsyncFunction readText is in TypeScript'],
  [DEFINITION, '"onChange"', '"onChange", "onStop"', 'Event onStop is in Kotlin'],
  [DEFINITION, 'path: String ->', '', 'AsyncFunction readText needs "Coroutine { ->"'],
  ['index.ts', 'getCount', 'getTotal', 'Function getCount is in Kotlin but not in TypeScript'],
  ['index.ts', 'Promise<string>', 'string', 'AsyncFunction readText is in Kotlin'],
  ['index.ts', 'onChange', 'onUpdate', 'Event onUpdate is in TypeScript'],
  ['android/build.gradle', '../core/src', 'src', 'does not add core/src/main/kotlin'],
])('reports %s with %s replaced by %s', (filePath, original, replacement, expectedFailure) => {
  writeFileSync(
    path.join(directory, filePath),
    MODULE_FILES[filePath].replace(original, replacement),
  );

  expect(checkModule(directory, LINKED_CLASS_NAMES)).toContainEqual(
    expect.stringContaining(expectedFailure),
  );
});
