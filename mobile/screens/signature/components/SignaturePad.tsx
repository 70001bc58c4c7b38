import { SIGNATURE_VIEW_BOX } from '@bargemark/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SignatureImage } from '../../../components/survey/SignatureImage';
import { AppText } from '../../../components/ui/AppText';
import { MAX_FIXED_FONT_SCALE } from '../../../constants/theme';
import type { Point } from '../../../utils/signaturePath';

interface SignaturePadProps {
  svgPath: string;
  signerName: string;
  maxWidth: number;
  onPoint: (point: Point) => void;
  onStrokeEnd: () => void;
}

function toViewBoxPoint({ x, y }: Point, padWidth: number): Point {
  const { width, height } = SIGNATURE_VIEW_BOX;
  const scale = width / padWidth;
  return {
    x: Math.min(Math.max(x * scale, 0), width),
    y: Math.min(Math.max(y * scale, 0), height),
  };
}

export function SignaturePad({
  svgPath,
  signerName,
  maxWidth,
  onPoint,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_VIEW_BOX.width);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('signature-pad')
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => onPoint(toViewBoxPoint(event, padWidth)))
        .onUpdate((event) => onPoint(toViewBoxPoint(event, padWidth)))
        .onFinalize(() => onStrokeEnd()),
    [padWidth, onPoint, onStrokeEnd],
  );

  return (
    <View
      className="w-full self-center rounded-xl border border-outline bg-surface"
      style={{ maxWidth }}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityLabel="Signature pad"
          accessibilityHint="Double-tap and hold, then draw your signature"
          collapsable={false}
          className="aspect-[2/1] w-full"
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        >
          <SignatureImage svgPath={svgPath} />
          {svgPath === '' && (
            <AppText color="muted" className="absolute bottom-2 left-4" selectable={false}>
              Sign here
            </AppText>
          )}
        </View>
      </GestureDetector>
      <View className="mx-4 border-t border-outline py-2">
        <AppText color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {signerName}
        </AppText>
      </View>
    </View>
  );
}
