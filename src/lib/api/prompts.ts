import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import { listPromptsOptions } from "./generated/@tanstack/react-query.gen";
import { dismissPrompt } from "./generated/sdk.gen";
import type { Prompt } from "./generated/types.gen";
import { PERSIST_PRIVATE } from "./queryClient";
import { selectItems } from "./selectItems";

export function usePrompts(): UseQueryResult<Prompt[]> {
  const { isSignedIn } = useSession();
  return useQuery({
    ...listPromptsOptions(),
    ...PERSIST_PRIVATE,
    enabled: isSignedIn,
    select: selectItems,
  });
}

export function useDismissPrompts(): UseMutationResult<unknown, Error, Prompt[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (prompts) => Promise.all(prompts.map(({ id }) => dismissPrompt({ path: { id } }))),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listPromptsOptions().queryKey }),
  });
}
