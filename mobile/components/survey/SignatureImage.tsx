import { SIGNATURE_VIEW_BOX } from '@bargemark/domain';
import type { ReactElement, Ref } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../constants/colors';

interface SignatureImageProps {
  svgPath: string;
  /** In view box units. */
  strokeWidth?: number;
  ref?: Ref<Svg>;
}

/** Draws a signature at the size of its parent. */
export function SignatureImage({
  svgPath,
  strokeWidth = 4,
  ref,
}: SignatureImageProps): ReactElement {
  return (
    <Svg
      ref={ref}
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}
    >
      <Path
        d={svgPath}
        fill="none"
        stroke={COLORS.text}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
