import NetInfo from '@react-native-community/netinfo';

export default function createConnectivity(apiUrl) {
  // NetInfo polls a Google URL by default. runtime/network.js does its own probing, so the poll stays off.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not read as offline.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
