/** What in the phone's own settings could stop a ride's tracking or its alerts. */
export interface Hindrances {
  /** `askable` can still prompt; `quiet` gives an SOS or a reminder no sound. */
  notifications: 'allowed' | 'quiet' | 'askable' | 'blocked';
  batterySaver: boolean;
  /** Android may put this app to sleep. */
  batteryOptimisation: boolean;
}

export interface SystemSettings {
  read(): Promise<Hindrances>;
  /** Opens the page for it, or the nearest that an app may. */
  open(setting: keyof Hindrances): Promise<void>;
}
