import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** Fills a row with buttons, and wraps them where their labels would be cut. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}
