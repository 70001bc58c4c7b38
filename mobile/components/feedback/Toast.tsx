import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { AppText } from '../ui/AppText';

const DURATIONS_MS = { text: 2_500, danger: 6_000 } as const;

type ToastColor = keyof typeof DURATIONS_MS;

interface ToastProps {
  message: string;
  color: ToastColor;
}

const useGluestackToast = createToastHook(View, View);

function Toast({ message, color }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The library applies the top inset on iOS only.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View style={{ paddingTop, pointerEvents: 'none' }}>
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
  const { show, closeAll } = useGluestackToast();
  return useCallback(
    (message, color = 'text') => {
      closeAll();
      show({
        placement: 'top',
        duration: DURATIONS_MS[color],
        render: () => <Toast message={message} color={color} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, closeAll],
  );
}
