import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

import { SignatureImage } from '../../../components/survey/SignatureImage';
import { AppText } from '../../../components/ui/AppText';
import type { ReportSignature } from '../../../services/export/report/reportTypes';

interface SignatureRowProps {
  signature: ReportSignature;
  /** The workbook's image is a copy of this view, at its size in device pixels. */
  imageRef: Ref<Svg>;
}

export function SignatureRow({ signature, imageRef }: SignatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <AppText variant="strong">{signature.name}</AppText>
        <AppText variant="detail" color="muted">
          {signature.role}
        </AppText>
        <AppText variant="detail" color="muted">
          {signature.time}
        </AppText>
      </View>
      <View className="h-16 w-32">
        <SignatureImage ref={imageRef} svgPath={signature.svgPath} strokeWidth={6} />
      </View>
    </View>
  );
}
