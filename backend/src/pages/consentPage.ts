import type { Site } from '../config/site';
import type { ConsentView } from '../models/consent.model';
import type { ConsentAnswer } from '../services/consent.service';
import { html, type Html } from './html';
import { noticePage } from './layout';

// Mail scanners open every link, so only a button answers.
const button = (answer: ConsentAnswer, label: string, look = ''): Html =>
  html`<form method="post" action="?answer=${answer}">
    <button class="button ${look}">${label}</button>
  </form>`;

/** Once they have answered, the buttons are folded away, or a double tap would undo the answer. */
export function consentPage(
  site: Site,
  { state, riderId, riderName, riderEmail, isMailboxClosed }: ConsentView,
): Html {
  const name = riderName || 'this rider';
  const anyRider = isMailboxClosed
    ? html`<p>No other rider can ask you to be their contact.</p>
        ${button('allow-requests', 'Let riders ask me again', 'quiet')}`
    : button('stop-all', 'Never mail me about any rider', 'quiet');
  const duty = html`<p class="small">
    Dustline never contacts emergency services. If you get an alert and cannot reach the rider, that
    call is yours to make.
  </p>`;

  if (state === 'declined' || !riderId) {
    return noticePage(
      site,
      state === 'declined' ? 'You have opted out' : 'You are no longer their contact',
      html`<p>Dustline sends you no mail about ${name}.</p>
        <details>
          <summary>Change this</summary>
          ${riderId && button('confirm', 'Send me their alerts after all', 'secondary')}
          ${state !== 'declined' && button('stop', 'Do not let them add me again', 'secondary')}
          ${anyRider}
        </details>`,
    );
  }
  if (state === 'confirmed') {
    return noticePage(
      site,
      `You are an emergency contact for ${name}`,
      html`<p>
          You will get a mail if they raise an SOS or are not back by the time they set. Add its
          sender to your address book, so that an alert does not land in spam.
        </p>
        ${duty}
        <details>
          <summary>Opt out</summary>
          ${button('stop', 'Stop mails about this rider', 'secondary')} ${anyRider}
        </details>`,
    );
  }
  return noticePage(
    site,
    `Be an emergency contact for ${name}?`,
    html`<p>
        If ${name} (${riderEmail}) raises an SOS or is not back by the time they set, Dustline mails
        you their last position, and tells you when it is over. You need no app and no account.
      </p>
      ${duty} ${button('confirm', 'Yes, send me their alerts')}
      ${button('stop', 'No, thank you', 'secondary')} ${anyRider}`,
  );
}
