import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import type { z } from 'zod';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { useAction } from '../../hooks/useAction';
import type { Dialogs } from '../../stores/dialogStore';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Row } from './Layout';

type Deed = (text: string) => unknown;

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
  /** A wait before the deed, which Cancel may still cut short. */
  waitFor?: () => Promise<unknown>;
  /**
   * Runs with the dialog open, so that a failure shows there and nothing typed is lost. It cannot
   * be called back, so Cancel is off until it ends.
   */
  onConfirm?: Deed;
  /** A second way to say yes. One that destroys something stands apart from the others. */
  alternative?: { label: string; danger?: boolean; onConfirm: Deed };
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
    waitFor,
    onConfirm,
    alternative,
  } = question;
  const [text, setText] = useState(field?.initial ?? '');
  const [chosen, setChosen] = useState<{ deed?: Deed; begun?: boolean }>({});
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  const confirm = useAction(async (deed?: Deed) => {
    setChosen({ deed });
    const answer = field ? parseOrRefuse(field.schema, text) : '';
    if (waitFor) await waitFor();
    if (!isOpen.current) return;
    setChosen({ deed, begun: true });
    await deed?.(answer);
    close(true);
  });
  const answering = (deed?: Deed) => ({
    busy: confirm.busy && chosen.deed === deed,
    disabled: confirm.busy,
    onPress: () => confirm.run(deed),
  });
  return (
    <Dialog title={title} message={message} busy={confirm.busy && chosen.begun}>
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
          onChangeText={(typed) => {
            setText(typed);
            confirm.clearError();
          }}
          onSubmitEditing={() => confirm.run(onConfirm)}
          error={confirm.error}
        />
      ) : (
        confirm.error && <Banner tone="error" text={confirm.error} />
      )}
      <Row gap="sm">
        <Button grow tone="secondary" label={cancelLabel} onPress={() => close(false)} />
        {alternative && !alternative.danger && (
          <Button
            grow
            tone="secondary"
            label={alternative.label}
            {...answering(alternative.onConfirm)}
          />
        )}
        <Button
          grow
          tone={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          {...answering(onConfirm)}
        />
      </Row>
      {alternative?.danger && (
        <Button
          tone="plainDanger"
          label={alternative.label}
          {...answering(alternative.onConfirm)}
        />
      )}
    </Dialog>
  );
}

/** Asks in the app's own dialog, and says whether the rider confirmed. */
export const ask = async (
  { dialogs }: { dialogs: Dialogs },
  question: Question,
): Promise<boolean> =>
  (await dialogs.showDialog<boolean>((close) => (
    <QuestionDialog question={question} close={close} />
  ))) ?? false;
