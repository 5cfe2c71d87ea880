import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createThemedStyles,
  durations,
  radii,
  sizes,
  spacing,
} from 'src/theme';

const CLOSE_DRAG_DISTANCE = 80;

interface SheetFrameProps {
  label: string;
  isOpen: boolean;
  isTop: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The backdrop and the sliding panel of a `Sheet`. */
export function SheetFrame({
  label,
  isOpen,
  isTop,
  onClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(
      isOpen
        ? withTiming(1, {
            duration: durations.normal,
            easing: Easing.out(Easing.cubic),
          })
        : withTiming(0, { duration: durations.fast }),
    );
  }, [isOpen, progress]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      dragOffset.set(withTiming(0, { duration: durations.normal }));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragOffset.get() },
    ],
  }));

  return (
    <View aria-hidden={!isTop} style={[styles.root, !isOpen && styles.closing]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.viewport, { paddingTop: insets.top + sizes.header }]}
      >
        <Animated.View style={[styles.backdrop, fadeStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: insets.bottom + spacing.lg },
            slideStyle,
          ]}
        >
          {children}
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  viewport: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  dragArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.header,
    alignItems: 'center',
  },
  handle: {
    width: sizes.circle.md,
    height: spacing.xs,
    marginTop: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
}));
