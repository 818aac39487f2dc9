import type { Contact } from '@dustline/core/schemas/contact';
import type { Tag } from '../../components/live/looks';

type ContactStatus = Required<Tag> & { meaning: string };

const STATUSES = {
  phoneOnly: {
    label: 'Texts only',
    icon: 'chatbubble',
    color: 'secondary',
    meaning: 'With no email address, they hear only if you send the text from the SOS screen.',
  },
  failing: {
    label: 'Mail not sent yet',
    icon: 'alert-circle',
    color: 'error',
    meaning: 'The request has not gone out yet. Check the address. The server keeps trying.',
  },
  asked: {
    label: 'Not confirmed yet',
    icon: 'hourglass',
    color: 'warning',
    meaning: 'They get no alerts until they confirm by the link in their mail. It may be in spam.',
  },
  confirmed: {
    label: 'Gets alerts by mail',
    icon: 'checkmark-circle',
    color: 'live',
    meaning: 'They are mailed if you raise an SOS or are overdue.',
  },
  declined: {
    label: 'Opted out of mail',
    icon: 'close-circle',
    color: 'error',
    meaning:
      'They have opted out, and get no mail. Only they can change that, by a link in any earlier one.',
  },
} satisfies Record<string, ContactStatus>;

export const contactStatus = ({ consent, mail }: Contact): ContactStatus =>
  STATUSES[consent === 'asked' && mail === 'failing' ? 'failing' : (consent ?? 'phoneOnly')];
