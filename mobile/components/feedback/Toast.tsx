import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { AppText } from '../ui/AppText';

const DURATIONS_MS = { text: 2_500, danger: 6_000 } as const;

type ToastColor = keyof typeof DURATIONS_MS;

interface ToastProps {
  message: string;
  color: ToastColor;
  onTimeout: () => void;
}

const useGluestackToast = createToastHook(View, View);

function Toast({ message, color, onTimeout }: ToastProps): ReactElement {
  // The library's own `duration` timer cannot be cancelled, and would outlive the component.
  useEffect(() => {
    const timer = setTimeout(onTimeout, DURATIONS_MS[color]);
    return () => clearTimeout(timer);
  }, [color, onTimeout]);

  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The library applies the top inset on iOS only.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View style={{ maxWidth: width, paddingTop, pointerEvents: 'none' }}>
      <View
        className="mx-4 mt-28 max-w-xl rounded-lg px-4 py-3"
        style={{ backgroundColor: COLORS[color] }}
      >
        <AppText color="surface">{message}</AppText>
      </View>
    </View>
  );
}

/** Returns a function that shows `message` briefly, in place of any earlier toast. */
export function useToast(): (message: string, color?: ToastColor) => void {
  const { show, close, closeAll } = useGluestackToast();
  return useCallback(
    (message, color = 'text') => {
      closeAll();
      show({
        placement: 'top',
        duration: null,
        render: ({ id }) => <Toast message={message} color={color} onTimeout={() => close(id)} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, close, closeAll],
  );
}
