import { millisecondsInDay } from 'date-fns/constants';

import { createErrorResponse } from '../../../dev/stand-ins/api/route';
import { TEST_EMAIL } from '../../../dev/stand-ins/test-login';
import { createProtectedApp, detectThreat, restartApp } from '../../../dev/testing/test-app';
import { BillingError } from './license-service';

let app;
beforeEach(async () => {
  app = await createProtectedApp();
});

const getRecord = () => app.services.license.getRecord();
const getStatus = async () => (await getRecord()).check.status;
const purchaseLicense = () => app.services.license.purchaseLicense();
const checkForUpdate = () => app.services.updater.checkForUpdate();

async function skipDays(dayCount) {
  app.device.clock.skipTime(dayCount * millisecondsInDay);
  await app.device.clock.advance(0);
}

describe('purchase', () => {
  it('licenses the account', async () => {
    expect(await purchaseLicense()).toBe('licensed');
    expect(await getRecord()).toMatchObject({
      check: { status: 'active', source: 'store' },
      isPurchasePending: false,
    });
  });

  it('changes nothing when cancelled', async () => {
    app.device.billing.setMode('cancel');

    expect(await purchaseLicense()).toBe('no_receipt');
    expect(await getRecord()).toMatchObject({
      check: { status: 'none' },
      isPurchasePending: false,
    });
  });

  it('reports a failure of the store', async () => {
    app.device.billing.setMode('fail');

    await expect(purchaseLicense()).rejects.toThrow(BillingError);
  });

  it('grants nothing for a receipt that the server refuses', async () => {
    jest.spyOn(app.device.billing, 'purchaseLifetime').mockResolvedValue('forged');

    await expect(purchaseLicense()).rejects.toMatchObject({ failure: 'invalid_receipt' });
    expect(await getRecord()).toMatchObject({
      check: { status: 'none' },
      isPurchasePending: false,
    });
  });

  it('is recorded by the next update check if the server was down', async () => {
    app.api.setFailure('server_error');
    expect(await purchaseLicense()).toBe('pending');
    expect(await getStatus()).toBe('none');

    app.api.setFailure(null);
    await restartApp(app);
    await checkForUpdate();

    expect(await getStatus()).toBe('active');
  });

  it('is recorded if the process ended during the payment', async () => {
    await new Promise((reportPayment) => {
      jest.spyOn(app.device.billing, 'purchaseLifetime').mockImplementation(() => {
        app.device.billing.setMode('active');
        reportPayment();
        return new Promise(() => {});
      });
      void purchaseLicense();
    });

    await restartApp(app);
    await checkForUpdate();

    expect(await getStatus()).toBe('active');
  });

  it('is restored from the store account', async () => {
    app.device.billing.setMode('active');

    expect(await app.services.license.restorePurchase()).toBe('licensed');
  });
});

describe('updates', () => {
  it('stop when the trial ends', async () => {
    await skipDays(30);

    expect(await checkForUpdate()).toBe('license_required');
  });

  it('are not needed for scans after the trial', async () => {
    await skipDays(30);

    expect(await detectThreat(app)).toMatchObject({ action: 'pending' });
  });

  it('resume with a desktop key', async () => {
    await skipDays(30);

    await app.services.license.redeemDesktopKey(app.api.createDesktopKey());

    expect(await checkForUpdate()).toBe('current');
  });

  it('stop after a revocation that the device had not received', async () => {
    app.api.revokeLicense(TEST_EMAIL);

    expect(await checkForUpdate()).toBe('license_required');
    expect(await getStatus()).toBe('revoked');
  });

  it.each([
    [30, 'offline'],
    [31, 'license_unverified'],
  ])('after %i days offline fail with %s', async (dayCount, expectedFailure) => {
    await purchaseLicense();
    app.api.setFailure('offline');

    await skipDays(dayCount);

    expect(await checkForUpdate()).toBe(expectedFailure);
  });

  it('resume with the first license check after the grace period', async () => {
    await purchaseLicense();
    app.api.setFailure('offline');
    await skipDays(400);

    app.api.setFailure(null);

    expect(await checkForUpdate()).toBe('current');
  });

  it.each([
    [29, 'current'],
    [31, 'license_unverified'],
  ])('after %i days in which only the license check fails are %s', async (dayCount, expected) => {
    await purchaseLicense();
    const { fetch } = app.api;
    app.api.fetch = async (url, request) =>
      url.endsWith('/license') ? createErrorResponse(500, 'internal_error') : fetch(url, request);

    await skipDays(dayCount);

    expect(await checkForUpdate()).toBe(expected);
  });
});
