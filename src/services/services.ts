import type { BillingService } from './billing/billing-service';
import type { BiometricsService } from './biometrics/biometrics-service';
import type { CredentialsService } from './credentials/credentials-service';
import type { DeviceService } from './device/device-service';
import type { NetworkService } from './network/network-service';
import type { PasskeysService } from './passkeys/passkeys-service';
import type {
  DocumentPickerService,
  PhotoPickerService,
} from './pickers/picker-services';
import type { PushService } from './push/push-service';
import type { RealtimeService } from './realtime/realtime-service';
import type { ShareService } from './share/share-service';
import type { StorageService } from './storage/storage-service';

/** Everything that the app needs from the device. An entry point passes it to App. */
export interface Services {
  apiUrl: string;
  storage: StorageService;
  credentials: CredentialsService;
  biometrics: BiometricsService;
  passkeys: PasskeysService;
  device: DeviceService;
  network: NetworkService;
  realtime: RealtimeService;
  push: PushService;
  billing: BillingService;
  documentPicker: DocumentPickerService;
  photoPicker: PhotoPickerService;
  share: ShareService;
}
