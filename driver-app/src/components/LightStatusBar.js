import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted under the focused one, so the style applies only while focused. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
