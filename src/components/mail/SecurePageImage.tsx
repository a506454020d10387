import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { type SecurePage, useSecurePageSource } from '@/services/mail/securePages';

type Props = SecurePage & { onError?: () => void };

/** Fills its parent with a page that the server has watermarked, and keeps it out of every cache. */
export function SecurePageImage({ onError, ...page }: Props): ReactNode {
  const source = useSecurePageSource(page);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && !page.isThumbnail && <Spinner />}
      <Image
        alt=""
        source={source}
        cachePolicy="none"
        allowDownscaling={false}
        transition={120}
        onError={onError}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
