import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { Email } from '../../control/api';
import { Card } from './controls';

function EmailItem({ email }: { email: Email }): ReactElement {
  const code = /\b\d{6}\b/.exec(email.text)?.[0];
  return (
    <li>
      <details>
        <summary>
          {email.subject}
          <small>
            {email.to} · {dayjs(email.receivedAt).format('HH:mm:ss')}
          </small>
        </summary>
        <pre>{email.text}</pre>
      </details>
      {code && (
        <button
          className="primary"
          title="Copy the code"
          onClick={() => navigator.clipboard.writeText(code)}
        >
          {code}
        </button>
      )}
    </li>
  );
}

export function InboxCard({ emails }: { emails: Email[] }): ReactElement {
  return (
    <Card title="Inbox">
      {emails.length === 0 && (
        <small>Sign-in codes and alert emails arrive here.</small>
      )}
      <ul>
        {emails.map(email => (
          <EmailItem key={email.id} email={email} />
        ))}
      </ul>
    </Card>
  );
}
