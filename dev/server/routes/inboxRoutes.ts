import { Router } from 'express';

import type { MailInbox } from '../mailInbox';

export function createInboxRoutes(inbox: MailInbox): Router {
  return Router().get('/inbox', (_request, response) => {
    response.json(inbox.listMessages());
  });
}
