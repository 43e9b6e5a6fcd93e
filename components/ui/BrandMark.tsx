import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildBrandMarkSvg } from '@/constants/design/brandMark';
import { brandColors } from '@/constants/design/colors';

const markSvg = buildBrandMarkSvg(brandColors.navy);

export function BrandMark({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        padding: size * 0.1,
        borderRadius: size * 0.3,
        backgroundColor: brandColors.amber,
      }}
    >
      <SvgXml xml={markSvg} width="100%" height="100%" />
    </View>
  );
}
