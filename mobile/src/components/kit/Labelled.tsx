import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A part of a form, with its label above and its error below. */
export function Labelled({ label, error, children }: LabelledProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {!!error && (
        <AppText role="alert" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}
