/** The phone's own apps. The rider presses Call or Send there, and nothing tells whether they did. */
export interface Telephone {
  /** Each says whether its app could be opened. */
  dial(number: string): Promise<boolean>;
  text(numbers: string[], message: string): Promise<boolean>;
}

export interface Battery {
  levelPct(): Promise<number | undefined>;
}

export const REMINDER_BUTTONS = { 'check-in': 'I am back', extend: 'Add an hour' };

export interface ReminderAnswer {
  about: string;
  button: keyof typeof REMINDER_BUTTONS;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Without one, it shows at once. */
  at?: number;
  /** Gives it the buttons, and comes back with their answer. */
  about?: string;
}

/** Notifications that the system shows even if the app is closed by then. */
export interface Reminders {
  /** Repeating an id replaces it. */
  schedule(reminder: Reminder): Promise<void>;
  /** Also takes away one that is showing. */
  cancel(id: string): Promise<void>;
  /** Replaces any earlier listener, and hears also of the answer that started the app. */
  onAnswer(listener: (answer: ReminderAnswer) => void): void;
}
