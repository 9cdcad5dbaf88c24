import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../shared/ports';

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default probe calls a third party. Sync itself shows whether the server answers.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
