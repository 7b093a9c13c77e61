import type { AgencyTask, Page, Schemas } from '../../types/api';
import type { TaskFilter } from '../../types/routes/task';
import { baseApi } from './baseApi';
import {
  type Cursor,
  CURSOR_PAGINATION,
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';

type TaskWrite = QueueableWrite & { taskId: string };

export const {
  useListAgencyTasksInfiniteQuery,
  useGetAgencyTaskQuery,
  useCreateAgencyTaskMutation,
  useUpdateAgencyTaskMutation,
  useReopenAgencyTaskMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listAgencyTasks: build.infiniteQuery<Page<AgencyTask>, TaskFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg: filter, pageParam }) => {
        const conditions =
          filter === 'overdue' ? { isOverdue: true } : { status: filter };
        return client.GET('/tasks', {
          params: { query: { ...conditions, cursor: pageParam } },
        });
      }),
      providesTags: ['AgencyTask'],
    }),
    getAgencyTask: build.query<AgencyTask, string>({
      queryFn: sendRequest((client, taskId) =>
        client.GET('/tasks/{task_id}', {
          params: { path: { task_id: taskId } },
        }),
      ),
      providesTags: ['AgencyTask'],
    }),
    createAgencyTask: build.mutation<
      WriteResult<AgencyTask>,
      QueueableWrite & { body: Schemas['CreateAgencyTaskRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/tasks', { body }),
      ),
      invalidatesTags: ['AgencyTask'],
    }),
    updateAgencyTask: build.mutation<
      WriteResult<AgencyTask>,
      TaskWrite & { body: Schemas['UpdateAgencyTaskRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { taskId, body }) =>
        client.PATCH('/tasks/{task_id}', {
          params: { path: { task_id: taskId } },
          body,
        }),
      ),
      invalidatesTags: ['AgencyTask'],
    }),
    reopenAgencyTask: build.mutation<WriteResult<AgencyTask>, TaskWrite>({
      queryFn: sendOrQueueWrite((client, { taskId }) =>
        client.POST('/tasks/{task_id}/reopen', {
          params: { path: { task_id: taskId } },
        }),
      ),
      invalidatesTags: ['AgencyTask'],
    }),
  }),
});
