import NetInfo from '@react-native-community/netinfo';

// On iOS, NetInfo would poll a Google address. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (online: boolean) => void): () => void {
  // A state that is not yet known counts as online, so that no banner flashes at the start.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
