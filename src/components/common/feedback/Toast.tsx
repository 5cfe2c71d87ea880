import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { type Action, TextLink } from 'src/components/common/controls/TextLink';
import { Icon } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { getErrorMessage } from 'src/networking/errorMessages';
import { createThemedStyles, radii, shadows, sizes, spacing } from 'src/theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const TONES = {
  success: { icon: 'check-circle', iconColor: 'inverseAccent' },
  info: { icon: 'information', iconColor: 'onInverse' },
  error: { icon: 'alert-circle', iconColor: 'onDanger' },
} as const;

interface ToastOptions {
  tone?: keyof typeof TONES;
  action?: Action;
}

interface ToastCardProps extends ToastOptions {
  message: string;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const isLong = options.action !== undefined || options.tone === 'error';
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'card',
    props: { message, ...options },
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

function ToastCard({ message, tone = 'success', action }: ToastCardProps) {
  const styles = useStyles();
  const { icon, iconColor } = TONES[tone];
  const isError = tone === 'error';
  return (
    <View
      style={[styles.card, isError && styles.error, !action && styles.passive]}
    >
      <Icon name={icon} size="md" color={iconColor} />
      <Text
        role="alert"
        variant="label"
        color={isError ? 'onDanger' : 'onInverse'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextLink
          label={action.label}
          color={isError ? 'onDanger' : 'inverseAccent'}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} type="card" topOffset={top + spacing.xs} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
