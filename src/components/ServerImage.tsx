import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useAppServices } from '../lib/appContext';
import { useSession } from '../lib/session/sessionContext';

interface Props extends Omit<ImageProps, 'source'> {
  /** A `/files/{id}` path from the API. */
  path: string;
}

/** An image that needs the session token. It is cached on disk, so it also shows offline. */
export function ServerImage({ path, ...imageProps }: Props) {
  const { apiUrl } = useAppServices().config;
  const session = useSession();
  const source = useMemo(
    () => ({
      uri: `${apiUrl}${path}`,
      cacheKey: path,
      headers: { Authorization: `Bearer ${session.getToken()}` },
    }),
    [apiUrl, path, session],
  );
  return <Image cachePolicy="memory-disk" recyclingKey={path} {...imageProps} source={source} />;
}
