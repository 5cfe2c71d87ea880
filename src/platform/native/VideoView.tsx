import { useMemo } from 'react';
import Video from 'react-native-video';

import type { FileViewProps } from 'src/platform';

export function VideoView({
  uri,
  accessibilityLabel,
  style,
  onError,
}: FileViewProps) {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={accessibilityLabel}
      onError={() => onError()}
      style={style}
    />
  );
}
