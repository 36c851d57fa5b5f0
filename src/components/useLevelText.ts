import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n/format';
import type { Level, Tournament } from '../lib/api/types';
import { getLevelNumber } from '../lib/live/clock';

/** Returns the functions that describe the levels of `tournament`. */
export function useLevelText({ levels, anteType }: Pick<Tournament, 'levels' | 'anteType'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return useMemo(() => {
    function formatName({ kind, index }: Level): string {
      if (kind === 'break') return t('live.break');
      return t('live.level', { number: getLevelNumber(levels ?? [], index) });
    }

    function formatBlinds({ smallBlind, bigBlind }: Level): string {
      return [smallBlind, bigBlind]
        .flatMap((blind) => (blind === null ? [] : formatNumber(blind)))
        .join(' / ');
    }

    /** Returns null for a level with no ante, or an ante of 0. */
    function formatAnte({ ante }: Level): string | null {
      return ante ? t(`live.ante.${anteType ?? 'standard'}`, { ante: formatNumber(ante) }) : null;
    }

    function formatBlindsAndAnte(level: Level): string {
      return [formatBlinds(level), formatAnte(level)].filter(Boolean).join(' · ');
    }

    return { formatName, formatBlinds, formatAnte, formatBlindsAndAnte };
  }, [t, formatNumber, levels, anteType]);
}
