import { ClubRelationSummary } from '../../components/ClubRelationStatus';
import { ListGroup, Sheet } from '../../components/ui';
import type { ClubRelation } from '../../lib/clubRelations';
import { ApplicationForm, useApplicationForm } from './ApplicationForm';
import { canApply, ClubActions } from './ClubActions';
import { ClubLocation } from './ClubLocation';
import type { FinderClub } from './distance';

interface Props {
  club: FinderClub | null;
  relation: ClubRelation | null;
  isOpen: boolean;
  onClose: () => void;
}

/** The application form, or the reason why the member cannot apply. */
export function ClubSheet({ club, relation, isOpen, onClose }: Props) {
  // The form is held outside the sheet, so that closing the sheet keeps the note.
  const form = useApplicationForm();
  if (!club) return null;

  return (
    <Sheet isOpen={isOpen} title={club.name} onClose={onClose}>
      <ClubLocation club={club} />
      {canApply(relation) ? (
        <>
          {relation && (
            <ListGroup>
              <ClubRelationSummary relation={relation} />
            </ListGroup>
          )}
          <ApplicationForm club={club} form={form} onSent={onClose} />
        </>
      ) : (
        <ClubActions relation={relation} onApply={onClose} onOpenClub={onClose} />
      )}
    </Sheet>
  );
}
