import { FileError } from '../../src/platform/file-system';
import { createServices } from '../../src/services/create-services';
import type { SimulatedDevice } from '../stand-ins/simulated-device';
import { restartApp, type TestApp } from './test-app';

/** `crash` ends the process just before a write. `error` fails that one write, and `disk_full` every later one too. */
export const WRITE_FAULTS = ['crash', 'error', 'disk_full'] as const;
export type WriteFault = (typeof WRITE_FAULTS)[number];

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
    secureStore: interceptMethods(device.secureStore, ['setItem', 'removeItem'], beforeWrite),
    accessibility: interceptMethods(device.accessibility, ['configureFeature'], beforeWrite),
    firewall: interceptMethods(
      device.firewall,
      ['setConfiguration', 'acknowledgeBatch'],
      beforeWrite,
    ),
    sqlite: {
      ...interceptMethods(device.sqlite, ['deleteDatabase', 'renameDatabase'], beforeWrite),
      openDatabase: async (name) =>
        interceptMethods(await device.sqlite.openDatabase(name), ['execute', 'query'], beforeSql),
    },
  };
}

/** Returns a device whose write at `faultIndex` has `fault`, counted from the start of `runWithFault`. */
function createFaultyDevice(device: SimulatedDevice, fault: WriteFault, faultIndex: number) {
  let remainingWriteCount = Infinity;
  let reportCrash = () => {};
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  const faultyDevice = interceptWrites(device, async () => {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0 && fault === 'crash') {
      reportCrash();
      await new Promise(() => {});
    } else if (remainingWriteCount === -1 || (remainingWriteCount < 0 && fault === 'disk_full')) {
      throw new FileError('io_error', `write ${faultIndex}`);
    }
  });

  /** Resolves to false if `operation` ended before the fault. */
  async function runWithFault(operation: () => Promise<unknown>): Promise<boolean> {
    remainingWriteCount = faultIndex;
    await Promise.race([crash, Promise.allSettled([operation()])]);
    return remainingWriteCount < 0;
  }

  return { faultyDevice, runWithFault };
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
    /** Runs in the process that had the fault. A crash leaves none. */
    verifyBeforeRestart?(app: TestApp, subject: Subject): Promise<void>;
    verify(app: TestApp, subject: Subject): Promise<void>;
  },
): Promise<number> {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const { app, subject } = await steps.prepare();
    const { faultyDevice, runWithFault } = createFaultyDevice(app.device, fault, faultIndex);
    app.device.restart();
    app.services = createServices(faultyDevice);
    await app.services.start();
    await app.services.updater.checkForUpdate();

    if (!(await runWithFault(() => steps.runOperation(app, subject)))) {
      return faultIndex;
    }
    if (fault !== 'crash') {
      await steps.verifyBeforeRestart?.(app, subject);
    }
    app.api.setFailure('offline');
    await restartApp(app);
    await steps.verify(app, subject);
  }
}

/** Like `injectFaultAtEachWrite`, for the writes of `services.start()`. */
export async function injectFaultAtEachStartupWrite(
  fault: WriteFault,
  steps: { prepare(): Promise<TestApp>; verify(app: TestApp): Promise<void> },
): Promise<number> {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const app = await steps.prepare();
    const { faultyDevice, runWithFault } = createFaultyDevice(app.device, fault, faultIndex);
    app.api.setFailure('offline');
    app.device.restart();
    if (!(await runWithFault(() => createServices(faultyDevice).start()))) {
      return faultIndex;
    }
    // Lets the background work of that process settle, which the end of a real process would abort.
    await app.device.clock.advance(0);
    await restartApp(app);
    await steps.verify(app);
  }
}
