import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './network-service';

// The app's own requests show whether the server is reachable, so NetInfo probes no third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkService = {
  onChange: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
