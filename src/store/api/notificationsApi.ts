import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export type Notification = Schemas['NotificationResponse'];

export const {
  useListNotificationsInfiniteQuery,
  useLazyListNewestNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkNotificationsReadMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<Notification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/notifications', {
          params: { query: { cursor: pageParam } },
        }),
      ),
      providesTags: ['Notification'],
    }),
    listNewestNotifications: build.query<Page<Notification>, void>({
      queryFn: sendRequest(client => client.GET('/notifications')),
    }),
    countUnreadNotifications: build.query<Schemas['UnreadCountResponse'], void>(
      {
        queryFn: sendRequest(client =>
          client.GET('/notifications/unread-count'),
        ),
        providesTags: ['Notification'],
      },
    ),
    markNotificationRead: build.mutation<Notification, string>({
      queryFn: sendRequest((client, notificationId) =>
        client.POST('/notifications/{notification_id}/read', {
          params: { path: { notification_id: notificationId } },
        }),
      ),
      invalidatesTags: ['Notification'],
    }),
    markNotificationsRead: build.mutation<
      Schemas['UnreadCountResponse'],
      Schemas['MarkNotificationsReadRequest']
    >({
      queryFn: sendRequest((client, body) =>
        client.POST('/notifications/read', { body }),
      ),
      invalidatesTags: ['Notification'],
    }),
  }),
});
