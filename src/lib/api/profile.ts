import {
  useQuery,
  useMutation,
  useQueryClient,
  type UseQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { getProfileOptions } from "./generated/@tanstack/react-query.gen";
import { updateProfile } from "./generated/sdk.gen";
import type { Profile, ProfileChanges } from "./generated/types.gen";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export function useProfile(): UseQueryResult<Profile> {
  return useQuery({ ...getProfileOptions(), ...useViewerQueryOptions() });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    // Quick successive changes, such as toggles, reach the server in order.
    scope: { id: "profile" },
    mutationFn: async (changes) => (await updateProfile({ body: changes })).data,
    // The cached profile is gone or another viewer's if the session ended during the request.
    onSuccess: (profile) =>
      queryClient.setQueryData(getProfileOptions().queryKey, (cached) =>
        cached && cached.userId === profile.userId ? profile : cached,
      ),
  });
}
