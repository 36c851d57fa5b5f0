import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubRelationSummary } from '../../components/ClubRelationStatus';
import { OpenClubButton } from '../../components/OpenClubButton';
import { Button, Sheet, Text } from '../../components/ui';
import type { Application, Membership } from '../../lib/api/types';
import type { ClubRelation } from '../../lib/clubRelations';
import { useWithdrawApplication } from '../../lib/queries/applications';
import { useLeaveClub } from '../../lib/queries/memberships';
import { spacing } from '../../theme';
import { MutationConfirmation } from './MutationConfirmation';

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
        <ClubRelationSummary relation={relation} />
        <RelationActions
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

function RelationActions({ relation, onEnd, onClose }: Omit<Props, 'isOpen'> & { onEnd(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club } = relation;

  if ('membership' in relation) {
    return (
      <>
        {relation.status === 'active' && <OpenClubButton clubId={club.id} onOpen={onClose} />}
        <Button label={t('account.club.leave')} variant="destructive" onPress={onEnd} />
      </>
    );
  }

  function applyAgain() {
    onClose();
    navigation.navigate('ClubFinder', { clubId: club.id });
  }

  const { note } = relation.application;
  return (
    <>
      {note !== null && (
        <View accessible style={styles.note}>
          <Text variant="overline" color="textTertiary">
            {t('account.club.yourNote')}
          </Text>
          <Text color="textSecondary">{note}</Text>
        </View>
      )}
      {relation.status === 'pending' && (
        <Button label={t('account.club.withdraw')} variant="destructive" onPress={onEnd} />
      )}
      {relation.status === 'rejected' && club.listedOnMap && (
        <Button label={t('finder.applyAgain')} variant="secondary" onPress={applyAgain} />
      )}
    </>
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

const styles = StyleSheet.create({ note: { gap: spacing.xs, padding: spacing.xs } });
