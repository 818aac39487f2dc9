import type { ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Dialogs } from '../../stores/dialogStore';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

function ProgressDialog(props: {
  title: string;
  progress: StoreApi<number>;
  onCancel: () => void;
}): ReactElement {
  return (
    <Dialog title={props.title}>
      <ProgressBar label={props.title} fraction={useStore(props.progress)} />
      <Button tone="secondary" label="Cancel" onPress={props.onCancel} />
    </Dialog>
  );
}

/** Shows how far some work has come, until it reports 1. Cancel or Back stops it at its next report. */
export async function withProgress(
  { dialogs }: { dialogs: Dialogs },
  title: string,
  work: (onProgress: (fraction: number) => void) => Promise<void>,
): Promise<void> {
  const progress = createStore<number>(() => 0);
  const cancelled = new Error('Cancelled');
  let isOpen = true;
  let close = (): void => {};
  void dialogs
    .showDialog((closeIt) => {
      close = closeIt;
      return <ProgressDialog title={title} progress={progress} onCancel={close} />;
    })
    .then(() => (isOpen = false));
  try {
    await work((fraction) => {
      if (!isOpen) throw cancelled;
      if (fraction < 1) progress.setState(fraction);
      else close();
    });
  } catch (error) {
    if (error !== cancelled) throw error;
  } finally {
    close();
  }
}
