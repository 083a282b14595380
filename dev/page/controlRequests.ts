import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import axios from 'axios';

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
