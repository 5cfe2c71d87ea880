import { View } from 'react-native';

import type { FileViewProps } from 'src/platform';

export function VideoView({
  uri,
  accessibilityLabel,
  style,
  onError,
}: FileViewProps) {
  return (
    <View style={style}>
      <video
        controls
        src={uri}
        aria-label={accessibilityLabel}
        onError={() => onError()}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
