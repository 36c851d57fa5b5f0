import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Club } from '../lib/api/types';
import { ThemeProvider, useTheme } from '../theme';
import { ServerImage } from './ServerImage';
import { Avatar, type AvatarProps } from './ui';

/** The club's logo, over its initials, which remain when there is no logo or it fails to load. */
export function ClubLogo({
  club,
  ...avatarProps
}: { club: Club } & Pick<AvatarProps, 'size' | 'variant'>) {
  return (
    <ThemeProvider brandColor={club.brandColor}>
      <Avatar name={club.name} {...avatarProps}>
        {club.logoUrl !== null && <LogoImage key={club.logoUrl} path={club.logoUrl} />}
      </Avatar>
    </ThemeProvider>
  );
}

function LogoImage({ path }: { path: string }) {
  const { colors } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <ServerImage
      path={path}
      contentFit="contain"
      onLoad={() => setIsLoaded(true)}
      // The fill hides the initials behind a logo with transparent areas.
      style={[StyleSheet.absoluteFill, isLoaded && { backgroundColor: colors.white }]}
    />
  );
}
