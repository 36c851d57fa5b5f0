import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/format';
import type { Result } from '../../lib/api/types';

/** Returns a function that gives a placement as "3rd of 24". */
export function useDescribePlacement(): (placement: Result) => string {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  return ({ position, fieldSize }) =>
    t('results.placement', {
      ordinal: formatOrdinal(position),
      fieldSize: formatNumber(fieldSize),
    });
}
