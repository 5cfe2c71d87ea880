import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  type Tone,
  useTheme,
} from 'src/theme';

const PORTRAIT_ASPECT_RATIO = 1 / Math.SQRT2;
const LINE_WIDTHS = ['100%', '85%', '95%', '60%', '90%', '75%'] as const;

/** Shows the top of a portrait page, and the whole of a landscape slide. */
export function PageThumbnail({ uri }: { uri: string }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  const layout = aspectRatio > 1 ? styles.landscape : styles.portrait;
  return (
    <View style={[styles.page, layout, { aspectRatio }]}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function PageDrawing({ tone }: { tone: Tone }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.text[tone];
  return (
    <View style={[styles.page, styles.portrait, styles.drawing]}>
      <View style={[styles.heading, { backgroundColor }]} />
      {LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.sheet,
    boxShadow: shadows.card,
  },
  portrait: { position: 'absolute', top: '15%', width: '62%' },
  landscape: { width: '76%' },
  drawing: {
    aspectRatio: PORTRAIT_ASPECT_RATIO,
    gap: spacing.sm,
    padding: spacing.md,
  },
  heading: { width: '60%', height: spacing.sm, borderRadius: radii.full },
  line: {
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
}));
