import { FileError } from '../../src/platform/file-system';
import { createServices } from '../../src/services/create-services';
import type { SimulatedDevice } from '../stand-ins/simulated-device';
import { restartApp, type TestApp } from './test-app';

/** `crash` ends the process just before a write. `error` fails that one write. */
export type WriteFault = 'crash' | 'error';

type AsyncFunction = (...parameters: never[]) => Promise<unknown>;

function interceptMethods<Target extends object>(
  target: Target,
  names: string[],
  beforeCall: (...parameters: unknown[]) => Promise<void>,
): Target {
  return new Proxy(target, {
    get(_target, name) {
      const member = Reflect.get(target, name) as AsyncFunction;
      if (typeof member !== 'function') {
        return member;
      }
      return names.includes(String(name))
        ? (...parameters: never[]) =>
            beforeCall(...parameters).then(() => member.apply(target, parameters))
        : member.bind(target);
    },
  });
}

function interceptWrites(
  device: SimulatedDevice,
  beforeWrite: () => Promise<void>,
): SimulatedDevice {
  const beforeSql = async (sql: unknown) =>
    /^\s*(SELECT|PRAGMA|ROLLBACK)/.test(String(sql)) ? undefined : beforeWrite();
  const fileWrites = ['copyFile', 'renameFile', 'deleteFile', 'openWriter'];
  return {
    ...device,
    files: interceptMethods(device.files, fileWrites, beforeWrite),
    keyValueStore: interceptMethods(device.keyValueStore, ['setItem', 'removeItem'], beforeWrite),
    sqlite: {
      ...interceptMethods(device.sqlite, ['deleteDatabase'], beforeWrite),
      openDatabase: async (name) =>
        interceptMethods(await device.sqlite.openDatabase(name), ['execute', 'query'], beforeSql),
    },
  };
}

/**
 * For each write that `runOperation` makes: prepares a new app, injects `fault` at that write, restarts the app and
 * calls `verify`. Returns the number of writes.
 */
export async function injectFaultAtEachWrite<Subject>(
  fault: WriteFault,
  steps: {
    prepare(): Promise<{ app: TestApp; subject: Subject }>;
    runOperation(app: TestApp, subject: Subject): Promise<unknown>;
    verify(app: TestApp, subject: Subject): Promise<void>;
  },
): Promise<number> {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const { app, subject } = await steps.prepare();
    let remainingWriteCount = Infinity;
    let reportCrash = () => {};
    const crash = new Promise<void>((resolve) => (reportCrash = resolve));

    const faultyDevice = interceptWrites(app.device, async () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0 && fault === 'crash') {
        reportCrash();
        await new Promise(() => {});
      } else if (remainingWriteCount === -1) {
        throw new FileError('io_error', `write ${faultIndex}`);
      }
    });
    app.device.restart();
    app.services = createServices(faultyDevice);
    await app.services.start();
    await app.services.updater.checkForUpdate();

    remainingWriteCount = faultIndex;
    await Promise.race([crash, Promise.allSettled([steps.runOperation(app, subject)])]);
    if (remainingWriteCount >= 0) {
      return faultIndex;
    }
    app.api.setFailure('offline');
    await restartApp(app);
    await steps.verify(app, subject);
  }
}
