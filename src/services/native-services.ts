import { createOperatorBillingService } from './billing/operator-billing-service';
import { nativeBiometrics } from './biometrics/native-biometrics-service';
import { nativeCredentials } from './credentials/native-credentials-service';
import { nativeDevice } from './device/native-device-service';
import { nativeNetwork } from './network/native-network-service';
import { nativePasskeys } from './passkeys/native-passkeys-service';
import { nativeDocumentPicker } from './pickers/native-document-picker-service';
import { nativePhotoPicker } from './pickers/native-photo-picker-service';
import { createNativePushService } from './push/native-push-service';
import { createSocketRealtimeService } from './realtime/socket-realtime-service';
import type { Services } from './services';
import { nativeShare } from './share/native-share-service';
import { createNativeStorageService } from './storage/native-storage-service';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: createNativeStorageService(nativeCredentials),
    credentials: nativeCredentials,
    biometrics: nativeBiometrics,
    passkeys: nativePasskeys,
    device: nativeDevice,
    network: nativeNetwork,
    realtime: createSocketRealtimeService(apiUrl),
    push: createNativePushService(),
    billing: createOperatorBillingService(apiUrl, nativeCredentials),
    documentPicker: nativeDocumentPicker,
    photoPicker: nativePhotoPicker,
    share: nativeShare,
  };
}
