import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

const LINKS_QUERY_KEY = ['browserLinks'];

/** The status of refreshing the stored links from the server. */
export function useLinkRefresh() {
  const { computerLinks } = useServices();
  return useQuery({
    queryKey: LINKS_QUERY_KEY,
    queryFn: () => computerLinks.refreshLinks().then(() => null),
  });
}

/** A failed request may still have been applied, so a failure refreshes the links. */
export function useLinkRequest<Input = void>(sendRequest: (input: Input) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onError: () => void queryClient.invalidateQueries({ queryKey: LINKS_QUERY_KEY }),
  });
}
