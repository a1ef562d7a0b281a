import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from './theme';

const LINE_OFFSETS = [52, 70, 88];

/** Two sheets of a checklist with a check mark. */
export function Illustration({ size = 140 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 140 140">
      <Circle cx={70} cy={70} r={68} fill={colors.accentContainer} />
      <Rect
        x={20}
        y={18}
        width={76}
        height={102}
        rx={10}
        transform="rotate(-10 58 69)"
        fill={colors.card}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Rect
        x={38}
        y={12}
        width={80}
        height={106}
        rx={10}
        fill={colors.card}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Rect x={50} y={26} width={38} height={8} rx={4} fill={colors.accent} />
      {LINE_OFFSETS.map((y) => (
        <G key={y}>
          <Rect
            x={50}
            y={y - 6}
            width={11}
            height={11}
            rx={3}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
          <Rect x={68} y={y - 3} width={38} height={5} rx={2.5} fill={colors.divider} />
        </G>
      ))}
      <Circle cx={116} cy={108} r={19} fill={colors.accent} />
      <Path
        d="M107 108l7 7 12-14"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
