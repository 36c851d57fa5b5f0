import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { Coordinates } from '../../adapters/types';
import { useAdapters, useShowNotice } from '../../lib/appContext';

/**
 * Holds the member's position in memory only. It is read without a prompt when the permission is
 * already granted, also on return from the system's settings. Only `locate` prompts.
 */
export function useUserPosition({ onDenied }: { onDenied: () => void }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const showNotice = useShowNotice();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const hasPosition = position !== null;

  useEffect(() => {
    if (hasPosition) return;
    function readPositionIfPermitted() {
      location
        .getPermission()
        .then(async (status) => status === 'granted' && setPosition(await location.getPosition()))
        // The member has not asked for the position, so its absence needs no message.
        .catch(() => undefined);
    }

    readPositionIfPermitted();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPositionIfPermitted();
    });
    return () => subscription.remove();
  }, [location, hasPosition]);

  async function locate() {
    try {
      if ((await location.requestPermission()) === 'granted') {
        setPosition(await location.getPosition());
      } else {
        onDenied();
      }
    } catch {
      const message = t('finder.positionFailedHint');
      showNotice({ tone: 'error', title: t('finder.positionFailed'), message });
    }
  }

  return { position, locate };
}
