import { swatchHex } from '@logbook/core/grades/swatches';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { contrast, textOn } from '@/ui/contrast';

const OUTLINE =
  'M47 1C72 0 99 14 99 38C99 54 90 60 79 65C67 70 62 79 45 79C20 79 1 62 1 41C1 19 22 2 47 1Z';
const RIGHT_HALF = 'M47 1C72 0 99 14 99 38C99 54 90 60 79 65C67 70 62 79 45 79Z';

interface HoldProps {
  /** A hold colour's name. Without a swatch for it, the hold is a faint shape. */
  holdColor: string | null;
  secondColor?: string | null;
  /** The grade colour behind it. */
  ground: string;
  width: number;
}

export function Hold({ holdColor, secondColor = null, ground, width }: HoldProps): ReactNode {
  const fill = swatchHex(holdColor);
  const secondFill = swatchHex(secondColor);
  const ink = textOn(ground);
  const blendsIn = fill !== undefined && contrast(fill, ground) < 1.25;
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="-3 -3 106 86">
      <Path
        d={OUTLINE}
        fill={fill ?? ink}
        fillOpacity={fill ? 1 : 0.18}
        stroke={blendsIn ? ink : 'none'}
        strokeOpacity={0.45}
        strokeWidth={Math.max(1.5, 100 / width)}
      />
      {secondFill && <Path d={RIGHT_HALF} fill={secondFill} />}
      {width > 40 && (
        <Circle cx={52} cy={35} r={5.5} fill={textOn(fill ?? '#FFFFFF')} fillOpacity={0.22} />
      )}
    </Svg>
  );
}
