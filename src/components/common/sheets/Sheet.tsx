import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { durations } from 'src/theme';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetFrame } from './SheetFrame';
import { useIsTopSheet } from './sheetStack';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose(): void;
}

/**
 * A bottom sheet. It is a portal and not a `Modal`, because iOS presents one
 * modal at a time: a sheet can open another sheet or a system picker.
 */
export function Sheet(props: SheetControlProps & SheetContentProps) {
  const { isOpen, onClose, title } = props;
  const isTop = useIsTopSheet(isOpen);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    Keyboard.dismiss();
    if (!isOpen) {
      const timer = setTimeout(() => setIsMounted(false), durations.fast);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isMounted]);

  const onBackPress = useEffectEvent(onClose);
  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTop]);

  return (
    isMounted && (
      <Portal>
        <SheetFrame
          label={title}
          isOpen={isOpen}
          isTop={isTop}
          onClose={onClose}
        >
          <SheetContent {...props} />
        </SheetFrame>
      </Portal>
    )
  );
}
