import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import icon from '../../../assets/icon.png';
import { AppText } from '../../../components/ui/AppText';

const ICON_STYLE = { width: 88, height: 88, borderRadius: 20 };

export function BrandHeader(): ReactElement {
  return (
    <View className="items-center gap-1 pb-4 pt-10">
      <Image source={icon} style={ICON_STYLE} accessible={false} />
      <AppText
        variant="figure"
        accessibilityRole="header"
        className="mt-3"
        maxFontSizeMultiplier={1.4}
      >
        Bargemark
      </AppText>
      <AppText color="muted" className="text-center">
        From six drafts to a signed cargo figure
      </AppText>
    </View>
  );
}
