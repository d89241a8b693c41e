import type { ReactElement, ReactNode } from 'react';

import type { SystemRequest } from '../../control/api';

function describeRequest(request: SystemRequest): ReactNode {
  switch (request.type) {
    case 'share':
      return (
        <a
          download={request.fileName}
          href={`data:${request.mimeType},${encodeURIComponent(request.content)}`}
        >
          Shared {request.fileName}
        </a>
      );
    case 'settings':
      return `Opened system settings: ${request.page}`;
    case 'url':
      return `Opened ${request.url}`;
    case 'notificationPermission':
      return 'Asked for notification permission';
  }
}

export function SystemRequestList({
  requests,
}: {
  requests: SystemRequest[];
}): ReactElement {
  return (
    <ul aria-label="Requests to the system">
      {requests
        .map((request, index) => (
          <li key={index}>
            <small>{describeRequest(request)}</small>
          </li>
        ))
        .reverse()}
    </ul>
  );
}
