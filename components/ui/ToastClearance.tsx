import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastStore } from '@/contexts/ToastContext';

/** A view at the bottom of a screen. While that screen is focused, toasts appear above the view. */
export function ToastClearance(props: Omit<ViewProps, 'onLayout'>) {
  const { addFooter } = useToastStore().getState();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (isFocused ? addFooter(height) : undefined), [addFooter, height, isFocused]);

  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
