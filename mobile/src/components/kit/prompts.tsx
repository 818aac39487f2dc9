import { useState, type ReactElement } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import type { z } from 'zod';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { useAction } from '../../hooks/useAction';
import { showDialog } from '../../stores/dialogStore';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Row } from './Layout';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Asks for a line of text as well. */
  field?: {
    label: string;
    schema: z.ZodType<string>;
    initial?: string;
    placeholder?: string;
    code?: boolean;
    keyboardType?: KeyboardTypeOptions;
  };
  /** Runs with the dialog open, so that a failure shows there and nothing typed is lost. */
  onConfirm?: (text: string) => Promise<unknown>;
}

function QuestionDialog({
  question,
  close,
}: {
  question: Question;
  close: (confirmed: boolean) => void;
}): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    field,
    onConfirm,
  } = question;
  const [text, setText] = useState(field?.initial ?? '');
  const confirm = useAction(async () => {
    const answer = field ? parseOrRefuse(field.schema, text) : '';
    await onConfirm?.(answer);
    close(true);
  });
  return (
    <Dialog title={title} message={message}>
      {field ? (
        <Field
          label={field.label}
          placeholder={field.placeholder}
          code={field.code}
          keyboardType={field.keyboardType}
          autoCapitalize={field.code ? 'characters' : 'sentences'}
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirm.run}
          error={confirm.error}
        />
      ) : (
        confirm.error && <Banner tone="error" text={confirm.error} />
      )}
      <Row gap="sm">
        <Button grow tone="secondary" label={cancelLabel} onPress={() => close(false)} />
        <Button
          grow
          tone={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      </Row>
    </Dialog>
  );
}

/** Asks in the app's own dialog, and says whether the rider confirmed. */
export const ask = async (question: Question): Promise<boolean> =>
  (await showDialog<boolean>((close) => <QuestionDialog question={question} close={close} />)) ??
  false;
