import { MAX_PAGE_SIZE } from '../../domain/limits';
import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';

export type ServiceType = Schemas['ServiceTypeResponse'];

export const {
  useListServiceTypesQuery,
  useCreateServiceTypeMutation,
  useUpdateServiceTypeMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listServiceTypes: build.query<Page<ServiceType>, void>({
      queryFn: sendRequest(client =>
        client.GET('/service-types', {
          params: { query: { limit: MAX_PAGE_SIZE } },
        }),
      ),
      providesTags: ['ServiceType'],
    }),
    createServiceType: build.mutation<
      WriteResult<ServiceType>,
      QueueableWrite & { body: Schemas['CreateServiceTypeRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/service-types', { body }),
      ),
      invalidatesTags: ['ServiceType'],
    }),
    updateServiceType: build.mutation<
      WriteResult<ServiceType>,
      QueueableWrite & {
        serviceTypeId: string;
        body: Schemas['UpdateServiceTypeRequest'];
      }
    >({
      queryFn: sendOrQueueWrite((client, { serviceTypeId, body }) =>
        client.PATCH('/service-types/{service_type_id}', {
          params: { path: { service_type_id: serviceTypeId } },
          body,
        }),
      ),
      invalidatesTags: ['ServiceType', 'Visit'],
    }),
  }),
});
