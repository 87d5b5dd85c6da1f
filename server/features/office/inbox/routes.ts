import { PageQuery } from '../../../../contracts/schemas/common';
import {
  NotificationPage,
  NotificationSelection,
  UnreadCounts,
} from '../../../../contracts/schemas/notifications';
import type { Dependencies } from '../../../config/dependencies';
import type { Api } from '../../../http/api';
import { getInboxPage, markSelectionRead } from './service';

export function registerInboxRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/notifications',
    {
      config: { access: 'user' },
      schema: {
        summary: 'List own notifications, newest first',
        querystring: PageQuery,
        response: { 200: NotificationPage },
      },
    },
    (request) => getInboxPage(dependencies, request.actor, request.query),
  );

  api.post(
    '/notifications/read',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Mark own notifications as read',
        body: NotificationSelection,
        response: { 200: UnreadCounts },
      },
    },
    (request) => markSelectionRead(dependencies, request.actor, request.body),
  );
}
