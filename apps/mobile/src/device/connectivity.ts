import NetInfo from '@react-native-community/netinfo';

// Only the store's server matters, so the library's probe of a third party stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnectivity(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
