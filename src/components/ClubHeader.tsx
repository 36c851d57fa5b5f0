import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../lib/queries/me';
import { useSelectedMembership } from '../lib/queries/memberships';
import { ClubLogo } from './ClubLogo';
import { ClubSwitcherSheet } from './ClubSwitcherSheet';
import { Header, type HeaderProps } from './Header';
import { PlayerCodeButton } from './PlayerCodeButton';

/** The header of a tab that shows the selected club, with the club switcher. */
export function ClubHeader(props: Pick<HeaderProps, 'title' | 'isTransparent' | 'children'>) {
  const { t } = useTranslation();
  const { profile, memberships } = useMe();
  const club = useSelectedMembership()?.club;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (!club) {
    const firstName = profile.displayName?.split(' ')[0];
    const overline = t('clubs.welcome', { name: firstName });
    return <Header {...props} overline={overline} trailing={<PlayerCodeButton />} />;
  }

  const switchAction = {
    label: t('clubs.switchClubLabel', { club: club.name }),
    onPress: () => setIsSwitcherOpen(true),
  };
  return (
    <>
      <Header
        {...props}
        overline={club.name}
        titleAction={memberships.length > 1 ? switchAction : undefined}
        leading={<ClubLogo club={club} variant="onGradient" />}
        trailing={<PlayerCodeButton />}
      />
      <ClubSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
