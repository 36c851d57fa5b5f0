import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/ui';
import type { Application, Membership } from '../../lib/api/types';
import type { ClubRelation } from '../../lib/clubRelations';
import { useWithdrawApplication } from '../../lib/queries/applications';
import { useLeaveClub } from '../../lib/queries/memberships';
import { MutationConfirmation } from './MutationConfirmation';
import { MyClubDetails } from './MyClubDetails';

interface Props {
  relation: ClubRelation;
  isOpen: boolean;
  onClose: () => void;
}

/** The details of a membership or an application, then the confirmation for ending it. */
export function MyClubSheet({ relation, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  // Holding the status cancels the confirmation when the club changes the status meanwhile.
  const [statusToEnd, setStatusToEnd] = useState<ClubRelation['status'] | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setStatusToEnd(null);
  }

  const clubName = relation.club.name;
  if (statusToEnd !== relation.status) {
    return (
      <Sheet isOpen={isOpen} title={clubName} onClose={onClose}>
        <MyClubDetails
          relation={relation}
          onEnd={() => setStatusToEnd(relation.status)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return 'membership' in relation ? (
    <Sheet
      isOpen={isOpen}
      title={t('account.club.leaveTitle', { club: clubName })}
      onClose={onClose}
    >
      <LeaveConfirmation membership={relation.membership} onClose={onClose} />
    </Sheet>
  ) : (
    <Sheet isOpen={isOpen} title={t('account.club.withdrawTitle')} onClose={onClose}>
      <WithdrawConfirmation application={relation.application} onClose={onClose} />
    </Sheet>
  );
}

function LeaveConfirmation({ membership, onClose }: { membership: Membership; onClose(): void }) {
  const { t } = useTranslation();
  const isSuspended = membership.status === 'suspended';
  return (
    <MutationConfirmation
      mutation={useLeaveClub(membership)}
      message={t(isSuspended ? 'account.club.leaveSuspendedMessage' : 'account.club.leaveMessage')}
      confirmLabel={t('account.club.leave')}
      successTitle={t('account.club.left', { club: membership.club.name })}
      onClose={onClose}
    />
  );
}

function WithdrawConfirmation(props: { application: Application; onClose(): void }) {
  const { t } = useTranslation();
  const { application, onClose } = props;
  return (
    <MutationConfirmation
      mutation={useWithdrawApplication(application)}
      message={t('account.club.withdrawMessage', { club: application.club.name })}
      confirmLabel={t('account.club.withdraw')}
      successTitle={t('account.club.withdrawn')}
      onClose={onClose}
    />
  );
}
