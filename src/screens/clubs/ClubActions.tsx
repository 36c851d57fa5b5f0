import { useTranslation } from 'react-i18next';

import { ClubRelationSummary } from '../../components/ClubRelationStatus';
import { OpenClubButton } from '../../components/OpenClubButton';
import { Button, ListGroup } from '../../components/ui';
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
  return (
    <>
      {relation && (
        <ListGroup>
          <ClubRelationSummary relation={relation} />
        </ListGroup>
      )}
      {relation?.status === 'active' ? (
        <OpenClubButton clubId={relation.club.id} onOpen={onOpenClub} />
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
