// React Native Web's own RefreshControl does nothing.
export { RefreshControl } from 'react-native-web-refresh-control';
