import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { createProtectedApp } from '../../../dev/testing/test-app';
import { injectFaultAtEachWrite, WRITE_FAULTS } from '../../../dev/testing/write-faults';

const OTHER_EMAIL = 'other@parapet.test';

describe.each(WRITE_FAULTS)('after a %s at any write', (fault) => {
  it("of a sign-in to another account, the first account does not get the other's token", async () => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      async prepare() {
        const app = await createProtectedApp();
        app.api.revokeSessions();
        return { app, subject: null };
      },
      async runOperation({ api, services: { signIn } }) {
        await signIn.requestCode(OTHER_EMAIL);
        await signIn.verifyCode(OTHER_EMAIL, api.getLatestCode(OTHER_EMAIL));
      },
      async verify({ services }) {
        expect(services.session.state.getState()).not.toEqual({
          status: 'signed_in',
          email: TEST_EMAIL,
        });
      },
    });

    expect(writeCount).toBeGreaterThan(1);
  });

  it.each([
    ['a purchase', ({ services }) => services.license.purchaseLicense()],
    [
      'a desktop key',
      ({ api, services }) => services.license.redeemDesktopKey(api.createDesktopKey()),
    ],
  ])('of %s, the next check finds the license that was paid for', async (name, obtainLicense) => {
    const writeCount = await injectFaultAtEachWrite(fault, {
      prepare: async () => ({ app: await createProtectedApp(), subject: null }),
      runOperation: obtainLicense,
      async verify({ api, device, services }) {
        const isPaid =
          name !== 'a purchase' || (await device.billing.getStatus()).type === 'active';
        api.setFailure(null);
        expect((await services.license.checkLicense()).status).toBe(isPaid ? 'active' : 'none');
      },
    });

    expect(writeCount).toBeGreaterThan(0);
  });
});
