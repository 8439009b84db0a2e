import type { BackgroundScheduler } from './background/backgroundScheduler';
import type { CloudBackend } from './cloud/cloudBackend';
import type { Cryptography } from './crypto/cryptography';
import type { FileStorage } from './files/fileStorage';
import type { Connectivity } from './network/connectivity';
import type { SendRequest } from './network/sendRequest';
import type { NotificationGateway } from './notifications/notificationGateway';
import type { DateTimePicker } from './pickers/dateTimePicker';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { SecureStorage } from './storage/secureStorage';
import type { AppEnvironment } from './system/appEnvironment';
import type { Clipboard } from './system/clipboard';
import type { Haptics } from './system/haptics';
import type { Links } from './system/links';
import type { LoginWebView } from './webLogin/loginWebView';
import type { WidgetHost } from './widget/widgetHost';

/** Everything that the app needs from the phone. Each entry point supplies its implementations. */
export interface DeviceServices {
  environment: AppEnvironment;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  sendRequest: SendRequest;
  connectivity: Connectivity;
  cryptography: Cryptography;
  files: FileStorage;
  notifications: NotificationGateway;
  backgroundScheduler: BackgroundScheduler;
  /** Null on a platform without the widget. */
  widgetHost: WidgetHost | null;
  /** Null when Firebase is not configured. */
  cloud: CloudBackend | null;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
  DateTimePicker: DateTimePicker;
  LoginWebView: LoginWebView;
}
