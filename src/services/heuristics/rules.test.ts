import { buildApk } from '../../../dev/apk-builder/apk';
import {
  ACCESSIBILITY_SERVICE,
  buildSample,
  DEVICE_ADMIN,
  SMS_INTERCEPTOR,
} from '../../../dev/apk-builder/samples';
import { buildZip } from '../../../dev/apk-builder/zip';
import { createInstalledContext, createTestAnalyzer } from '../../../dev/testing/test-analyzer';
import heuristicRules from '../../../server/parapet/threatdb/heuristic_rules.json';
import { reasons } from '../../i18n/en/reasons';
import { getReasonText } from '../../i18n/reason-text';
import { loadRules } from './rules';

const { findThreat } = createTestAnalyzer();

const splitNames = (text) => text.trim().split(/\s+/);

describe('loading', () => {
  const signal = { reason: 'a', text: 'A.', weight: 1, when: { trait: ['test_key'] } };
  const rule = { threatName: 'A', threshold: 1, signals: [signal] };

  it('understands every shipped rule', () => {
    const entries = Object.entries(heuristicRules);

    expect(loadRules(new Map(entries))).toHaveLength(entries.length);
  });

  it.each([
    ['property', { ...rule, unless: {} }],
    ['condition', { ...rule, signals: [signal, { weight: -1, when: { signedBy: ['a'] } }] }],
    ['trait', { ...rule, requires: { not: { trait: ['newer_trait'] } } }],
  ])('ignores a whole rule with an unknown %s', (_, newerRule) => {
    expect(loadRules(new Map(Object.entries({ newerRule, rule })))).toEqual([rule]);
  });
});

describe('reasons', () => {
  it('has a string for every shipped reason', () => {
    const signals = Object.values(heuristicRules).flatMap((rule) => rule.signals);
    const ids = signals.flatMap(({ reason }) => reason ?? []);

    expect(Object.keys(reasons)).toEqual(expect.arrayContaining(ids));
  });

  it("prefers this build's string, and falls back to the rule's text", () => {
    expect(getReasonText({ id: 'no_icon', text: 'Other.' })).toBe(reasons.no_icon);
    expect(getReasonText({ id: 'constructor', text: 'Newer.' })).toBe('Newer.');
  });
});

describe('malware families', () => {
  it.each([
    ['locker', 'Heuristic.Locker', 'changes_screen_lock'],
    ['bankingOverlay', 'Heuristic.BankingOverlay', 'targets_banks'],
    ['stalkerware', 'Heuristic.Stalkerware', 'no_icon'],
    ['smsFraud', 'Heuristic.SmsFraud', 'hides_messages'],
    ['dropper', 'Heuristic.Dropper', 'hides_app'],
    ['impersonator', 'Heuristic.Impersonator', 'borrowed_name'],
    ['tamperedPackage', 'Heuristic.TamperedPackage', 'tampered_package'],
  ])('flags a %s without a signature', async (family, threatName, reasonId) => {
    const threat = await findThreat(buildSample(family));

    expect(threat).toMatchObject({ verdict: 'suspicious', kind: 'heuristic', threatName });
    expect(threat.reasons.map(({ id }) => id)).toContain(reasonId);
  });

  it('exempts a system app', async () => {
    const context = createInstalledContext(null, true);

    expect(await findThreat(buildSample('stalkerware'), context)).toBeNull();
  });

  it('weighs the install source', async () => {
    const apk = buildSample('smsFraud');

    expect(await findThreat(apk, createInstalledContext('com.android.chrome'))).not.toBeNull();
    expect(await findThreat(apk, createInstalledContext('com.android.vending'))).toBeNull();
  });
});

describe('disguises', () => {
  it.each(['whatsapp', 'Whats App', 'WhаtsАpp', 'Ｇｍａｉｌ', 'PayPaI', 'Chrome\u200B'])(
    'flags the borrowed label %s',
    async (label) => {
      expect((await findThreat(buildApk({ label }))).threatName).toBe('Heuristic.Impersonator');
    },
  );

  it('flags a well-known package that is signed with a debug key', async () => {
    const apk = buildApk({ packageName: 'com.whatsapp', signers: { v2: 'Android Debug' } });

    expect((await findThreat(apk)).reasons).toMatchObject([{ id: 'forged_identity' }]);
  });

  it.each(['photo.jpg', 'PHOTO.JPG', 'bill.pdf.apk', 'bill.pdf   .apk', 'a\u202Egpj.apk'])(
    'flags an app named %s',
    async (fileName) => {
      const threat = await findThreat(buildApk(), { fileName, installedApp: null });

      expect(threat.threatName).toBe('Heuristic.DisguisedApp');
    },
  );

  it.each(['app', 'pdf.apk', 'app-1.2.apk', 'app.apk.1', 'app.zip', 'test.example.pdf.apk'])(
    'accepts an app named %s',
    async (fileName) => {
      const apk = buildApk({ packageName: 'test.example.pdf' });

      expect(await findThreat(apk, { fileName, installedApp: null })).toBeNull();
    },
  );

  it('judges a member by its own name', async () => {
    const threat = await findThreat(buildZip([{ name: 'album/1.jpg', content: buildApk() }]));

    expect(threat).toMatchObject({
      threatName: 'Heuristic.DisguisedApp',
      memberPath: 'album/1.jpg',
    });
  });
});

describe('legitimate sideloaded apps', () => {
  const COMMON = 'INTERNET RECEIVE_BOOT_COMPLETED QUERY_ALL_PACKAGES';
  const PERSONAL = `READ_SMS RECEIVE_SMS SEND_SMS READ_CONTACTS READ_CALL_LOG CAMERA RECORD_AUDIO
    ACCESS_FINE_LOCATION READ_PHONE_STATE`;
  const NOTIFICATION_LISTENER = {
    tag: 'service',
    permission: 'BIND_NOTIFICATION_LISTENER_SERVICE',
  };

  it.each(
    Object.entries({
      'an SMS client with one activity': {
        extraActivityCount: 0,
        permissions: splitNames(`${COMMON} ${PERSONAL}`),
        components: [
          SMS_INTERCEPTOR,
          { tag: 'receiver', actions: ['android.provider.Telephony.SMS_DELIVER'] },
        ],
        codeStrings: ['abortBroadcast'],
      },
      'a password manager': {
        extraActivityCount: 0,
        permissions: splitNames(`${COMMON} SYSTEM_ALERT_WINDOW CAMERA`),
        components: [ACCESSIBILITY_SERVICE],
      },
      'a launcher': {
        extraActivityCount: 1,
        permissions: splitNames(`${COMMON} READ_CONTACTS ACCESS_FINE_LOCATION SYSTEM_ALERT_WINDOW`),
        components: [DEVICE_ADMIN, ACCESSIBILITY_SERVICE, NOTIFICATION_LISTENER],
        codeStrings: ['lockNow'],
      },
      'an app store': {
        extraActivityCount: 0,
        permissions: splitNames(`${COMMON} REQUEST_INSTALL_PACKAGES`),
        components: [ACCESSIBILITY_SERVICE, DEVICE_ADMIN],
        codeStrings: ['Ldalvik/system/DexClassLoader;'],
      },
      'an automation tool': {
        permissions: splitNames(
          `${COMMON} ${PERSONAL} SYSTEM_ALERT_WINDOW REQUEST_INSTALL_PACKAGES`,
        ),
        components: [DEVICE_ADMIN, ACCESSIBILITY_SERVICE, NOTIFICATION_LISTENER, SMS_INTERCEPTOR],
        codeStrings: ['lockNow', 'resetPassword', 'abortBroadcast'],
      },
      'the well-known app itself': { packageName: 'com.whatsapp', label: 'WhatsApp' },
      'a companion of a well-known app': { label: 'Stickers for WhatsApp' },
      'a debug build': { signers: { v2: 'Android Debug' } },
      'a split APK': {
        splitName: 'calls',
        hasLauncherIcon: false,
        extraActivityCount: 0,
        permissions: splitNames(`${COMMON} ${PERSONAL}`),
      },
    }),
  )('accepts %s', async (_, options) => {
    expect(await findThreat(buildApk(options))).toBeNull();
  });
});
