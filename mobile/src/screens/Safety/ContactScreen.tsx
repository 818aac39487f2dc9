import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { contactDetailsSchema } from '@dustline/core/api/safety';
import { ActionButton } from '../../components/kit/ActionButton';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Column } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { useDiscardGuard } from '../../components/kit/useDiscardGuard';
import { useAction } from '../../hooks/useAction';
import { useFeature, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { contactStatus } from './contactStatus';

export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>): ReactElement {
  const session = useSession();
  const { safety, notices } = session;
  const { contactId } = route.params;
  const saved = useFeature('safety', ({ contacts }) => contacts.find(({ id }) => id === contactId));
  const [id] = useState(() => contactId ?? session.runtime.newId());
  const [before] = useState({
    name: saved?.name ?? '',
    phone: saved?.phone ?? '',
    email: saved?.email ?? '',
  });
  const [typed, setTyped] = useState(before);
  const [submitted, setSubmitted] = useState(false);
  const { data, error } = contactDetailsSchema.safeParse(typed);
  const problems = submitted && error ? z.flattenError(error).fieldErrors : {};
  const whileSaving = useDiscardGuard(JSON.stringify(typed) !== JSON.stringify(before));
  const isSameAddress = saved && typed.email === before.email;

  const save = useAction(async () => {
    setSubmitted(true);
    if (!data) return;
    await whileSaving(safety.saveContact(id, data));
    navigation.goBack();
  });
  const askAgain = useAction(async () => {
    await safety.askContactAgain(id);
    notices.showNotice('Another request is on its way.', { tone: 'success' });
  });
  async function remove(): Promise<void> {
    const isRemoved = await ask(session, {
      title: `Remove ${before.name}?`,
      message: saved?.toldOf.length
        ? 'They have an open alert about you, and will not be told when it ends.'
        : 'They get no more alerts about you.',
      confirmLabel: 'Remove',
      danger: true,
      onConfirm: () => whileSaving(safety.removeContact(id)),
    });
    if (isRemoved) navigation.goBack();
  }
  const bound = (field: keyof typeof typed) => ({
    value: typed[field],
    error: problems[field]?.[0],
    onChangeText(text: string) {
      save.clearError();
      setTyped((earlier) => ({ ...earlier, [field]: text }));
    },
  });

  return (
    <Screen
      title={contactId ? 'Edit contact' : 'New contact'}
      footer={<ActionButton label="Save" action={save} />}
    >
      <Column gap="gutter">
        <Field label="Name" autoCapitalize="words" {...bound('name')} />
        <Field
          label="Phone number"
          placeholder="With country code, as in +376"
          keyboardType="phone-pad"
          {...bound('phone')}
        />
        <Field
          label="Email address"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          {...bound('email')}
        />
        <AppText color="secondary">
          {isSameAddress
            ? contactStatus(saved).meaning
            : 'Give a number, an address or both. An address is mailed a request, with your name and email address, and gets alerts once its owner confirms.'}
        </AppText>
      </Column>
      {askAgain.error && <Banner tone="error" text={askAgain.error} />}
      {isSameAddress && saved.consent === 'asked' && (
        <Button
          tone="secondary"
          icon="mail"
          label="Ask again"
          busy={askAgain.busy}
          onPress={askAgain.run}
        />
      )}
      {saved && <Button tone="plainDanger" label="Remove contact" onPress={remove} />}
    </Screen>
  );
}
