import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubRelationSummary } from '../../components/ClubRelationStatus';
import { Button, ListGroup, ListRow } from '../../components/ui';
import { useOpenClub } from '../../components/useOpenClub';
import type { ClubRelation } from '../../lib/clubRelations';

interface Props {
  relation: ClubRelation;
  /** Called to leave the club or withdraw the application. */
  onEnd(): void;
  onClose(): void;
}

export function MyClubDetails({ relation, onEnd, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClub = useOpenClub();
  const { status, club } = relation;
  const isMember = 'membership' in relation;
  const note = isMember ? null : relation.application.note;

  function openScreen(name: 'Thread' | 'ClubFinder') {
    onClose();
    navigation.navigate(name, { clubId: club.id });
  }

  return (
    <>
      <ListGroup>
        <ClubRelationSummary relation={relation} />
        {note !== null && (
          <ListRow icon="chatbox-outline" title={t('account.club.yourNote')} subtitle={note} />
        )}
        {status === 'active' && (
          <ListRow
            icon="calendar-outline"
            title={t('account.club.open')}
            onPress={() => {
              onClose();
              openClub(club.id);
            }}
          />
        )}
        {isMember && (
          <ListRow
            icon="chatbubbles-outline"
            title={t('account.club.messages')}
            onPress={() => openScreen('Thread')}
          />
        )}
        {/* It is last, so that a double tap lands on the confirmation's Cancel. */}
        {status !== 'rejected' && (
          <ListRow
            icon={isMember ? 'exit-outline' : 'arrow-undo-outline'}
            title={t(isMember ? 'account.club.leave' : 'account.club.withdraw')}
            isDestructive
            onPress={onEnd}
          />
        )}
      </ListGroup>
      {status === 'rejected' && club.listedOnMap && (
        <Button label={t('finder.applyAgain')} onPress={() => openScreen('ClubFinder')} />
      )}
    </>
  );
}
