import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import TruckDrawing from '../../components/TruckDrawing';
import { colors } from '../../theme/colors';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';

export default function TruckBanner() {
  const { isShort } = useLayoutMetrics();
  return (
    <Panel style={styles.panel}>
      {!isShort && (
        <Svg aria-hidden width="100%" height={96} viewBox="0 0 316 96">
          <TruckDrawing centreX={158} chassisY={68} scale={0.9} />
          <Line
            x1={8}
            x2={308}
            y1={90}
            y2={90}
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      )}
      <AppText variant="detail" color="text" align="center">
        Com o tamanho do tanque, o app mostra onde encher sai mais barato e calcula o valor para
        completar.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
});
