import { SECOND_MS } from '@nordet/core/time/durations';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import axios from 'axios';
import type { z } from 'zod';

import { sampleStatusSchema, type SampleStatus } from '../controls/weatherControls';
import { setDevice } from './previewDevice';

interface ControlRequest {
  method: 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  url: string;
  data?: object;
}

export type ControlMutation = UseMutationResult<unknown, Error, ControlRequest>;

export function useSampleStatus(): SampleStatus | undefined {
  return useQuery({
    queryKey: ['sample'],
    queryFn: async () => sampleStatusSchema.parse((await axios.get('/sample')).data),
  }).data;
}

export function usePolledList<Item>(url: string, itemSchema: z.ZodType<Item>): Item[] {
  const { data = [] } = useQuery({
    queryKey: [url],
    queryFn: async () => itemSchema.array().parse((await axios.get(url)).data),
    refetchInterval: SECOND_MS,
  });
  return data;
}

/** Sends a request to the controls, then refreshes this page and the app. */
export function useControlMutation(): ControlMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: ControlRequest) => axios.request(request),
    async onSettled() {
      setDevice({});
      await queryClient.invalidateQueries();
    },
  });
}
