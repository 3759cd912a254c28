import { BATCH_FILE_COUNT } from '../../../src/services/background/file-batches';
import { DOCUMENTS_PATH, simulateAttack } from '../../stand-ins/file-attack';
import { combineSteps, type Scenario, type ScenarioContext } from './scenario';
import { runQuickScan, setUpDevice } from './steps';

/** A fingerprint on the simulated device has a resolution of one millisecond. */
async function synchronizeCopies({ device, services }: ScenarioContext): Promise<void> {
  await services.fileRecovery.synchronize();
  device.clock.skipTime(1);
}

const turnOn = combineSteps(
  setUpDevice,
  runQuickScan,
  ({ services }) => services.fileRecovery.setEnabled(true),
  synchronizeCopies,
);

const attack = combineSteps(
  turnOn,
  async ({ device }) => simulateAttack(device, 'rename'),
  synchronizeCopies,
);

export const fileRecoveryScenarios: Record<string, Scenario> = {
  'recovery-on': turnOn,
  'recovery-low-space': combineSteps(
    turnOn,
    async ({ device }) => {
      device.recoveryStorage.setFreeBytes(0);
      ['Passport.pdf', 'Thesis.docx', 'Tax return.pdf'].forEach((name) =>
        device.files.writeFile(`${DOCUMENTS_PATH}/${name}`, name),
      );
    },
    synchronizeCopies,
  ),
  'recovery-deleted-files': combineSteps(
    turnOn,
    async ({ device }) => device.files.removePath(`${DOCUMENTS_PATH}/Household budget.xlsx`),
    synchronizeCopies,
  ),
  'recovery-attack': attack,
  'recovery-attack-disk-full': combineSteps(attack, async ({ device }) =>
    device.files.setDiskFull(true),
  ),
  'recovery-slow-copies': combineSteps(setUpDevice, runQuickScan, async ({ device }) =>
    device.files.setHashDelay(100),
  ),
  // A restore reports progress after each batch, so this one needs more files than a batch holds.
  'recovery-slow-restore': combineSteps(
    async ({ device }) => {
      for (let index = 0; index < BATCH_FILE_COUNT; index += 1) {
        device.files.writeFile(
          `${DOCUMENTS_PATH}/Note ${index}.txt`,
          `Note ${index}. `.repeat(200),
        );
      }
    },
    attack,
    async ({ device }) => device.files.setHashDelay(100),
  ),
};
