import {memo, type ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {toRadians} from '../../model/geo';

/** Strokes that point away from the origin, every `step` degrees. */
const rays = (step: number, from: number, to: number): string =>
  Array.from({length: 360 / step}, (_, index) => {
    const x = Math.sin(toRadians(index * step));
    const y = Math.cos(toRadians(index * step));
    return `M${(x * from).toFixed(2)} ${(y * from).toFixed(2)}L${(x * to).toFixed(2)} ${(y * to).toFixed(2)}`;
  }).join('');

interface Props {
  bearing: number;
  sunAzimuth?: number;
}

/** The dial with north at the top, but for its letters. */
export const DialFace = memo(function DialFaceView({
  bearing,
  sunAzimuth,
}: Props): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-160 -160 320 320">
      <Circle
        r={146}
        fill={colors.surface}
        stroke={colors.tintBorder}
        strokeWidth={2}
      />
      <Path d={rays(5, 134, 140)} stroke={colors.ring} strokeOpacity={0.5} />
      <Path
        d={rays(30, 127, 140)}
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform={`rotate(${bearing})`}>
        <Path
          d="M0-70 14 0 0 16-14 0Z"
          fill={colors.ring}
          stroke={colors.ring}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Rect
          x={-13}
          y={-102}
          width={26}
          height={26}
          rx={3}
          fill={colors.kaaba}
          stroke={colors.muted}
          strokeWidth={0.75}
        />
        <Rect x={-13} y={-95} width={26} height={3.5} fill={colors.gold} />
        <Rect x={3} y={-87} width={5} height={8} fill={colors.gold} />
      </G>
      <Circle r={5} fill={colors.background} />
      {sunAzimuth !== undefined && (
        <G transform={`rotate(${sunAzimuth}) translate(0 -143)`}>
          <Circle r={16} fill={colors.notice} />
          <Circle r={6.5} fill={colors.gold} />
          <Path
            d={rays(45, 9.5, 12.5)}
            stroke={colors.gold}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      )}
    </Svg>
  );
});
