import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const initialWindow = Dimensions.get('window');

export function setWindowWidth(width: number) {
  return act(async () => Dimensions.set({ window: { ...initialWindow, width } }));
}

export function resetWindowWidth() {
  return setWindowWidth(initialWindow.width);
}
