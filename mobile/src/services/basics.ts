import type { User } from '@dustline/core/schemas/user';
import type { Phone } from '../platform/phone';
import type { Notices } from '../stores/noticeStore';
import type { Net } from './net/net.service';
import type { Runtime } from './runtime/runtime.service';
import type { PhoneStorage, Storage } from './storage/storage.service';

/** What any feature of a session may ask for. */
export interface Basics {
  phone: Phone;
  runtime: Runtime;
  net: Net;
  /** The rider's own. `phoneStorage` is shared by all of the phone's riders. */
  storage: Storage;
  phoneStorage: PhoneStorage;
  notices: Notices;
  rider(): User;
}
