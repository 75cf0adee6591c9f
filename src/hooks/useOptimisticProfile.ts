import { getErrorMessage } from "@/lib/api/errors";
import type { Profile, ProfileChanges } from "@/lib/api/generated/types.gen";
import { useUpdateProfile } from "@/lib/api/profile";
import { useToast } from "./useToast";

type OptimisticProfile = { profile: Profile; changeProfile: (changes: ProfileChanges) => void };

/** For switches: a change shows at once, and a failed save reverts it and says why. */
export function useOptimisticProfile(savedProfile: Profile): OptimisticProfile {
  const showToast = useToast();
  const update = useUpdateProfile();
  return {
    profile: update.isPending ? { ...savedProfile, ...update.variables } : savedProfile,
    changeProfile: (changes) =>
      update.mutate(changes, { onError: (error) => showToast(getErrorMessage(error), "error") }),
  };
}
