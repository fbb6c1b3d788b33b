import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { useConnectivity } from '../../../store/connectivity';
import { useSession } from '../../../store/session';

interface Props {
  /** An element of IssueReport.photoPaths. */
  path: string;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with an uploaded photo. A failed one loads again after a token refresh or a reconnect. */
export function ReportPhoto({ path, contentFit = 'cover' }: Props) {
  const { apiUrl } = useServices();
  const accessToken = useSession((session) => session.tokens?.accessToken);
  const [loadedPath, setLoadedPath] = useState<string>();
  const [failedPath, setFailedPath] = useState<string>();
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const isWaitingForConnection = failedPath === path && loadedPath !== path && !isOnline;
  const source = useMemo(
    () => ({
      uri: apiUrl.replace(/\/$/, '') + path,
      cacheKey: path,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [accessToken, apiUrl, path],
  );
  return (
    <View aria-hidden className="flex-1 items-center justify-center">
      {loadedPath !== path && <Icon name="image-outline" size={24} />}
      {!isWaitingForConnection && (
        <Image
          source={source}
          recyclingKey={path}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedPath(path)}
          onError={() => setFailedPath(path)}
        />
      )}
    </View>
  );
}
