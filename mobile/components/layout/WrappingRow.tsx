import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

// At the default font size.
const MIN_ITEM_WIDTH = 130;

interface WrappingRowProps {
  children: ReactNode;
}

/** Lays out fields side by side in equal widths, and stacks them when the system font is large. */
export function WrappingRow({ children }: WrappingRowProps): ReactElement {
  const width = MIN_ITEM_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => (
        <View className="max-w-full grow" style={{ width }}>
          {child}
        </View>
      ))}
    </View>
  );
}
