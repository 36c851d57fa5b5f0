import type { TFunction } from 'i18next';

import type { PushGateway } from '../../adapters/types';

/** Creates the Android channels, or renames them to the language of `t`. */
export function setLocalizedChannels(push: PushGateway, t: TFunction): Promise<void> {
  return push.setChannels(t('notifications.categories', { returnObjects: true }));
}
