import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../theme/colors';
import { truckColors } from '../theme/illustration';

const TRUCK_WIDTH = 258;
const CHASSIS_Y = 72;
const WHEEL_CENTRES_X = [26, 50, 74, 160, 184, 230];

/** An SVG group: the truck, centred on `centreX` with its chassis at `chassisY`. */
export default function TruckDrawing({ centreX, chassisY, scale }) {
  const beamId = useId();
  const left = centreX - (TRUCK_WIDTH / 2) * scale;
  const top = chassisY - CHASSIS_Y * scale;

  return (
    <G transform={`translate(${left} ${top}) scale(${scale})`}>
      <Defs>
        <LinearGradient id={beamId}>
          <Stop offset={0} stopColor={truckColors.beam} stopOpacity={0.7} />
          <Stop offset={1} stopColor={truckColors.beam} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d="M256 62l110-14v42l-110-22z" fill={`url(#${beamId})`} />
      <Rect width={182} height={64} rx={5} fill={colors.background} />
      <Path d="M0 50h182v9a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5z" fill={colors.accent} />
      <Path d="M0 45h182v3H0z" fill={colors.highlight} />
      <Path d="M30 5v36M60 5v36M91 5v36M122 5v36M152 5v36" stroke={colors.border} strokeWidth={2} />
      <Rect x={6} y={64} width={240} height={8} rx={2} fill={truckColors.chassis} />
      <Rect x={186} y={8} width={4} height={56} rx={2} fill={truckColors.exhaust} />
      <Path d="M193 14V4q30-2 46 10z" fill={colors.accentPressed} />
      <Path d="M193 13h48q7 0 9 7l6 24v27a4 4 0 0 1-4 4h-59z" fill={colors.accent} />
      <Path d="M221 20h20q3 0 4 3l5 19h-21l-8-5z" fill={truckColors.window} />
      <Path d="M216 19v45" stroke={colors.accentPressed} strokeWidth={1.5} />
      <Rect x={221} y={47} width={8} height={2.5} rx={1} fill={colors.text} />
      <Rect x={249} y={60} width={8} height={7} rx={2} fill={truckColors.headlight} />
      <Rect x={244} y={70} width={14} height={7} rx={2} fill={colors.surfaceInverseRaised} />
      {WHEEL_CENTRES_X.map((wheelX) => (
        <G key={wheelX}>
          <Circle cx={wheelX} cy={76} r={10.5} fill={truckColors.chassis} />
          <Circle cx={wheelX} cy={76} r={4.6} fill={truckColors.rim} />
          <Circle cx={wheelX} cy={76} r={1.6} fill={truckColors.hub} />
        </G>
      ))}
    </G>
  );
}
