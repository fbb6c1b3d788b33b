import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../store/session';

interface Props {
  /** An element of IssueReport.photoPaths. */
  path: string;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with an uploaded photo. One that failed on an expired token loads again after the refresh. */
export function ReportPhoto({ path, contentFit = 'cover' }: Props) {
  const { apiUrl } = useServices();
  const accessToken = useSession((session) => session.tokens?.accessToken);
  const [loadedPath, setLoadedPath] = useState<string>();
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
      <Image
        source={source}
        recyclingKey={path}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
        onLoad={() => setLoadedPath(path)}
      />
    </View>
  );
}
