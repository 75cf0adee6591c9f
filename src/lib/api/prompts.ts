import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { listPromptsOptions } from "./generated/@tanstack/react-query.gen";
import { dismissPrompt } from "./generated/sdk.gen";
import type { Prompt } from "./generated/types.gen";
import { selectItems } from "./selectItems";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export function usePrompts(): UseQueryResult<Prompt[]> {
  return useQuery({ ...listPromptsOptions(), ...useViewerQueryOptions(), select: selectItems });
}

export function useDismissPrompts(): UseMutationResult<unknown, Error, Prompt[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (prompts) => Promise.all(prompts.map(({ id }) => dismissPrompt({ path: { id } }))),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listPromptsOptions().queryKey }),
  });
}
