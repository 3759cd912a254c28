import { millisecondsInDay } from 'date-fns/constants';

import { RECEIPT_PREFIX } from '../billing';
import {
  createErrorResponse,
  createJsonResponse,
  requireSession,
  type Route,
  type RouteRequest,
} from './route';
import { type ApiState, createId, getAccount, type Schemas, type Session } from './state';

type License = Schemas['LicenseResponse'];

export function createTrialLicense(now: number): License {
  const trialEndsAt = new Date(now + 30 * millisecondsInDay).toISOString();
  return { status: 'none', source: null, maxDevices: 5, purchasedAt: null, trialEndsAt };
}

export function getLicense(state: ApiState, email: string, now: number): License {
  const { license } = getAccount(state, email);
  const hasTrialEnded = license.status === 'none' && Date.parse(license.trialEndsAt) <= now;
  return hasTrialEnded ? { ...license, status: 'expired' } : license;
}

export function createDesktopKey(state: ApiState): string {
  const key = `7K3MQ-X9BDT-4WZ8H-${createId(state).slice(-5)}`;
  state.entitlements.set(normalizeKey(key), { email: null, isRevoked: false });
  return key;
}

export function revokeLicense(state: ApiState, email: string): void {
  getAccount(state, email).license.status = 'revoked';
  for (const entitlement of state.entitlements.values()) {
    entitlement.isRevoked ||= entitlement.email === email;
  }
}

function normalizeKey(key: string): string {
  return key.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

function bindEntitlement(
  { state, now, notifyAccount }: RouteRequest,
  email: string,
  identifier: string,
  source: Schemas['LicenseSource'],
): Response {
  const entitlement = state.entitlements.get(identifier);
  if (entitlement?.isRevoked) {
    return createErrorResponse(409, 'entitlement_revoked');
  }
  if ((entitlement?.email ?? email) !== email) {
    return createErrorResponse(409, 'entitlement_in_use');
  }
  state.entitlements.set(identifier, { email, isRevoked: false });
  const account = getAccount(state, email);
  if (account.license.status !== 'active') {
    const purchasedAt = new Date(now).toISOString();
    account.license = { ...account.license, status: 'active', source, purchasedAt };
    notifyAccount(email, 'license_changed');
  }
  return createJsonResponse(200, account.license);
}

function redeemDesktopKey(request: RouteRequest, { email }: Session): Response {
  const key = normalizeKey((request.body as Schemas['DesktopKeyRequest']).key);
  const entitlement = request.state.entitlements.get(key);
  if (!entitlement) {
    return createErrorResponse(400, 'invalid_key');
  }
  if (getAccount(request.state, email).license.status === 'active' && entitlement.email === null) {
    return createErrorResponse(409, 'already_licensed');
  }
  return bindEntitlement(request, email, key, 'desktop_key');
}

function recordPurchase(request: RouteRequest, { email }: Session): Response {
  const { receipt } = request.body as Schemas['PurchaseRequest'];
  return receipt.startsWith(RECEIPT_PREFIX)
    ? bindEntitlement(request, email, receipt, 'store')
    : createErrorResponse(400, 'invalid_receipt');
}

export const licenseRoutes: Route[] = [
  {
    method: 'GET',
    path: /^\/license$/,
    handle: requireSession(({ state, now }, { email }) =>
      createJsonResponse(200, getLicense(state, email, now)),
    ),
  },
  { method: 'POST', path: /^\/license\/desktop-key$/, handle: requireSession(redeemDesktopKey) },
  { method: 'POST', path: /^\/license\/purchase$/, handle: requireSession(recordPurchase) },
];
