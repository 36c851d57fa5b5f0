import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../lib/queries/me';
import { useSelectedMembership } from '../lib/queries/memberships';
import { ClubLogo } from './ClubLogo';
import { ClubSwitcherSheet } from './ClubSwitcherSheet';
import { Header, type HeaderProps } from './Header';
import { PlayerCodeButton } from './PlayerCodeButton';
import { BackButton } from './StackHeader';

interface Props extends Pick<HeaderProps, 'title' | 'isTransparent' | 'children'> {
  /** For a stack screen: shows Back in place of the logo and the player code button. */
  hasBackButton?: boolean;
}

/** The header of a screen that shows the selected club, with the club switcher. */
export function ClubHeader({ hasBackButton = false, ...props }: Props) {
  const { t } = useTranslation();
  const { profile, memberships } = useMe();
  const club = useSelectedMembership()?.club;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const accessories = hasBackButton
    ? { leading: <BackButton /> }
    : {
        leading: club && <ClubLogo club={club} variant="onGradient" />,
        trailing: <PlayerCodeButton />,
      };

  if (!club) {
    const firstName = profile.displayName?.split(' ')[0];
    const overline = t('clubs.welcome', { name: firstName });
    return <Header {...props} {...accessories} overline={overline} />;
  }

  const switchAction = {
    label: t('clubs.switchClubLabel', { club: club.name }),
    onPress: () => setIsSwitcherOpen(true),
  };
  return (
    <>
      <Header
        {...props}
        {...accessories}
        overline={club.name}
        titleAction={memberships.length > 1 ? switchAction : undefined}
      />
      <ClubSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
