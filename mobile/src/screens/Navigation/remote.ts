export type RemoteButton =
  'up' | 'down' | 'left' | 'right' | 'in' | 'out' | 'select' | 'back' | 'mark';

/** By `KeyboardEvent.code`. Makers differ most in what their zoom rocker sends. */
export const REMOTE_BUTTONS: Record<string, RemoteButton | undefined> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  Equal: 'in',
  NumpadAdd: 'in',
  PageUp: 'in',
  F6: 'in',
  Minus: 'out',
  NumpadSubtract: 'out',
  PageDown: 'out',
  F7: 'out',
  Enter: 'select',
  NumpadEnter: 'select',
  Escape: 'back',
  KeyC: 'back',
  F5: 'back',
  KeyM: 'mark',
};
