import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import { useBottomInset } from '../../hooks/useBottomInset';

interface FloatingActionProps {
  label: string;
  onPress: () => void;
}

/** The button that adds an item to a `ListContent`. */
export function FloatingAction({ label, onPress }: FloatingActionProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View className="absolute bottom-4 right-4" style={{ paddingBottom }}>
      <FAB
        icon="plus"
        label={label}
        color={COLORS.surface}
        style={{ backgroundColor: COLORS.primary }}
        onPress={() => onPress()}
      />
    </View>
  );
}
