import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Mail } from '../../stand-ins/api/state';
import { TEST_EMAIL } from '../../stand-ins/test-login';
import type { PreviewSession } from '../session';
import { Section, type SectionProps } from './Section';

const POLL_INTERVAL_MS = 500;
const queryClient = new QueryClient();

async function fetchMail({ api, options }: PreviewSession): Promise<Mail[]> {
  if (options.serverUrl === null) {
    return api.listMail();
  }
  const response = await fetch(`${options.serverUrl}/dev/mail`);
  if (!response.ok) {
    throw new Error(`GET /dev/mail returned status ${response.status}`);
  }
  return response.json();
}

export function MailSection({ session }: SectionProps): ReactElement {
  const { data: mail = [], isError } = useQuery(
    {
      queryKey: ['mail'],
      queryFn: () => fetchMail(session),
      refetchInterval: POLL_INTERVAL_MS,
      networkMode: 'always',
      retry: false,
    },
    queryClient,
  );
  const newestFirst = mail.toSorted((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt));

  return (
    <Section title="Mail">
      {isError && <p role="alert">The server at {session.options.serverUrl} does not answer.</p>}
      {mail.length === 0 && (
        <p>
          Sign in with any address, such as <code>{TEST_EMAIL}</code>. The code arrives here.
        </p>
      )}
      <ul>
        {newestFirst.map(({ to, text, receivedAt }) => (
          <li key={`${to} ${receivedAt}`} className="mail">
            <small>
              To {to} at {new Date(receivedAt).toLocaleTimeString()}
            </small>
            {text}
          </li>
        ))}
      </ul>
    </Section>
  );
}
