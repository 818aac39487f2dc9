import type { ComponentProps, ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { Banner } from './Banner';
import { Button } from './Button';

type ActionButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & { action: Action<[]> };

/** Runs an action, and says above itself why that failed. */
export const ActionButton = ({ action, ...button }: ActionButtonProps): ReactElement => (
  <>
    {action.error && <Banner tone="error" text={action.error} />}
    <Button {...button} busy={action.busy} onPress={action.run} />
  </>
);
