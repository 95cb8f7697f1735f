import type { TransportMode } from '@fairlead/domain/common/transportMode';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { useForegroundColor, type ForegroundColor } from '../../theme/useTheme';

// Ionicons has no truck or barge. These outlines use its grid of 512 and its stroke of 32.
const TRUCK_PATH =
  'M84 368H32V112h280v256H180M312 184h92l76 96v88h-40M312 368h32M84 376a48 48 0 1 0 96 0a48 48 0 1 0-96 0M344 376a48 48 0 1 0 96 0a48 48 0 1 0-96 0';
const BARGE_PATH =
  'M24 256h464l-56 88H48zM64 256V112h80v144M208 256v-88h208v88M312 168v88M32 416q56 40 112 0q56 40 112 0q56 40 112 0q56 40 112 0';

interface GlyphProps {
  size: number;
  color: ForegroundColor;
}

function OutlineGlyph({ path, size, color }: GlyphProps & { path: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path
        d={path}
        fill="none"
        stroke={useForegroundColor(color)}
        strokeWidth={32}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function TransportModeIcon({
  mode,
  ...glyphProps
}: GlyphProps & { mode: TransportMode | undefined }): ReactElement {
  switch (mode) {
    case 'VESSEL':
      return <Icon name="boat-outline" {...glyphProps} />;
    case 'RAIL':
      return <Icon name="train-outline" {...glyphProps} />;
    case 'BARGE':
      return <OutlineGlyph path={BARGE_PATH} {...glyphProps} />;
    case 'TRUCK':
      return <OutlineGlyph path={TRUCK_PATH} {...glyphProps} />;
    case undefined:
      return <Icon name="arrow-forward-outline" {...glyphProps} />;
  }
}
