import { useTranslation } from 'react-i18next';

import { ClubRelationSummary } from '../../components/ClubRelationStatus';
import { Button, ListGroup } from '../../components/ui';
import { useOpenClub } from '../../components/useOpenClub';
import type { ClubRelation } from '../../lib/clubRelations';

export function canApply(relation: ClubRelation | null): boolean {
  return relation === null || relation.status === 'rejected';
}

interface Props {
  relation: ClubRelation | null;
  onApply: () => void;
  onOpenClub?: () => void;
}

/** How the member stands with a listed club, and the one action that follows from it. */
export function ClubActions({ relation, onApply, onOpenClub }: Props) {
  const { t } = useTranslation();
  const openClub = useOpenClub();
  return (
    <>
      {relation && (
        <ListGroup>
          <ClubRelationSummary relation={relation} />
        </ListGroup>
      )}
      {relation?.status === 'active' ? (
        <Button
          label={t('account.club.open')}
          onPress={() => {
            onOpenClub?.();
            openClub(relation.club.id);
          }}
        />
      ) : (
        <Button
          label={t(relation?.status === 'rejected' ? 'finder.applyAgain' : 'finder.apply')}
          isDisabled={!canApply(relation)}
          onPress={onApply}
        />
      )}
    </>
  );
}
