import { i18n } from '../../i18n/i18n';
import { ADDRESS_BAR_FEATURE } from '../../platform/browsers';
import { OVERLAY_PRIORITIES, type OverlayRequest } from '../../platform/overlay';
import type { BlockDecision } from './decide-access';
import { describeBlockReason } from './describe-block';

const COMMON_FIELDS = {
  featureName: ADDRESS_BAR_FEATURE,
  priority: OVERLAY_PRIORITIES.blockPage,
  route: 'BlockPage',
  isPersistent: false,
};

export function createSiteRequest(packageName: string, decision: BlockDecision): OverlayRequest {
  const { host, reason } = decision;
  const reasonName = describeBlockReason(reason, 'category' in decision ? decision.category : null);
  return {
    ...COMMON_FIELDS,
    packageName,
    parameters: { host, reasonName, message: i18n.t(`urlFilter.blockPage.messages.${reason}`) },
    cover: {
      title: i18n.t('urlFilter.blockPage.title'),
      message: `${host}\n${reasonName}`,
      actionLabel: i18n.t('common.back'),
      action: 'back',
    },
  };
}

export function createBrowserRequest(packageName: string): OverlayRequest {
  const message = i18n.t('urlFilter.blockPage.browserMessage');
  return {
    ...COMMON_FIELDS,
    packageName,
    parameters: { message },
    cover: {
      title: i18n.t('urlFilter.blockPage.browserTitle'),
      message,
      actionLabel: i18n.t('urlFilter.blockPage.goHome'),
      action: 'home',
    },
  };
}
