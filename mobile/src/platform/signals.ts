/** The ways to reach a rider who is not looking at the screen. None of them throws. */
export interface Signals {
  haptic(kind: 'tap' | 'heavy' | 'success' | 'warning'): void;
  /** Resolves when the phrase ends, is stopped or fails. */
  speak(phrase: string): Promise<void>;
  stopSpeaking(): void;
  /** Siren and vibration, until stopped. */
  startAlarm(): void;
  stopAlarm(): void;
  allowNotifications(): Promise<boolean>;
  /** A local notification. Repeating an id replaces it. */
  notify(notification: {
    id: string;
    title: string;
    body: string;
    urgent?: boolean;
  }): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
}

export interface Display {
  /** Each returns the function that undoes it. */
  keepAwake(tag: string): () => void;
  allowLandscape(): () => void;
  /** Called whenever the app comes to the front or leaves it, and at once if it is not there. */
  onVisibility(listener: (inFront: boolean) => void): void;
}
