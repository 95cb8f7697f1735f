import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const webViewCommands = { goBack: jest.fn(), reload: jest.fn(), stopLoading: jest.fn() };

/** Replaces react-native-webview. Tests find it by the test ID "WebView" and fire its events. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View {...props} testID="WebView" />;
}
