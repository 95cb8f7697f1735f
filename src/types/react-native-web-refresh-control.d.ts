declare module 'react-native-web-refresh-control' {
  export { RefreshControl } from 'react-native';
}
