import { useTranslation } from 'react-i18next';

import { StatTile, StatTileRow } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { usePlacements, useRankings, type SeasonReference } from '../../lib/queries/results';

const NO_VALUE = '–';

export function ResultStats(reference: SeasonReference) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  const { myRow, totalCount = 0 } = useRankings(reference).data?.pages[0] ?? {};
  const bestPosition = usePlacements(reference.clubId).data?.pages[0]?.bestPosition;

  const rank = myRow
    ? t('results.rankOfTotal', { rank: formatNumber(myRow.rank), total: formatNumber(totalCount) })
    : NO_VALUE;
  const bestFinish = bestPosition ? formatOrdinal(bestPosition) : NO_VALUE;
  return (
    <StatTileRow>
      <StatTile label={t('results.rank')} value={rank} />
      <StatTile label={t('results.points')} value={myRow ? formatNumber(myRow.points) : NO_VALUE} />
      <StatTile label={t('results.bestFinish')} value={bestFinish} />
    </StatTileRow>
  );
}
