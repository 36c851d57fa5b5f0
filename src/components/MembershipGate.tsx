import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../lib/api/types';
import { useMe, useMeQuery } from '../lib/queries/me';
import { ScrollContent } from './ScrollContent';
import { StatusBanner } from './StatusBanner';
import { Button, StateMessage } from './ui';

interface Props {
  membership: Membership | null;
  /** Only for a screen whose `children` draw a header of their own. */
  header?: ReactNode;
  children: (membership: Membership) => ReactNode;
}

/** Shows club content only to an active member. Its state never carries over to another club. */
export function MembershipGate({ membership, header, children }: Props) {
  const meQuery = useMeQuery();
  if (membership?.status === 'active') {
    return <Fragment key={membership.clubId}>{children(membership)}</Fragment>;
  }
  return (
    <>
      {header}
      <StatusBanner query={meQuery} />
      <ScrollContent onRefresh={meQuery.refetch}>
        {membership ? <PausedMessage clubName={membership.club.name} /> : <NoMembershipMessage />}
      </ScrollContent>
    </>
  );
}

function PausedMessage({ clubName }: { clubName: string }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="pause"
      tone="warning"
      title={t('clubs.pausedTitle')}
      message={t('clubs.pausedMessage', { club: clubName })}
    />
  );
}

function NoMembershipMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships, applications } = useMe();

  if (memberships.length > 0) {
    return (
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title={t('clubs.notMemberTitle')}
        message={t('clubs.notMemberMessage')}
      />
    );
  }

  const application = applications.find(({ status }) => status === 'pending');
  return (
    <StateMessage
      icon={application ? 'hourglass-outline' : 'clover'}
      title={t(application ? 'clubs.awaitingApprovalTitle' : 'clubs.noClubTitle')}
      message={
        application
          ? t('clubs.awaitingApprovalMessage', { club: application.club.name })
          : t('clubs.noClubMessage')
      }
    >
      <Button
        label={t('clubs.joinByCode')}
        icon="key-outline"
        onPress={() => navigation.navigate('JoinClub')}
      />
      <Button
        label={t('clubs.findOnMap')}
        icon="map-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ClubFinder')}
      />
    </StateMessage>
  );
}
