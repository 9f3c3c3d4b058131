import { Dimensions } from 'react-native';

const MAX_WIDTH = 430;

/** Confines the app to a phone-sized column, and reports the column's width as the window's. */
export function limitWindowWidth() {
  function reportWidth() {
    const dimensions = Dimensions.get('window');
    dimensions.width = Math.min(dimensions.width, MAX_WIDTH);
  }
  reportWidth();
  Dimensions.addEventListener('change', reportWidth);
  document.body.style.setProperty('--app-max-width', `${MAX_WIDTH}px`);
}
