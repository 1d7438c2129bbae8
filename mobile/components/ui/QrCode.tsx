import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const SIZE = 232;
/** The white margin that scanners need. It is inside the SVG, so an exported image has it too. */
const QUIET_ZONE = 20;

interface QrCodeProps {
  /** Names the code for screen readers. */
  label: string;
  url: string;
  /** Receives the SVG element, whose `toDataURL` exports a PNG. */
  svgRef?(svg: Svg | null): void;
}

export function QrCode({ label, url, svgRef }: QrCodeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-18"
    >
      <QRCode
        value={url}
        size={SIZE}
        quietZone={QUIET_ZONE}
        color={COLORS.ink}
        backgroundColor={COLORS.paper}
        getRef={svgRef}
      />
    </View>
  );
}
