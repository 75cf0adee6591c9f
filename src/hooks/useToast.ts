import { useCallback } from "react";
import { useAppDispatch } from "@/store/hooks";
import { showToast, type Toast } from "@/store/toastSlice";

export function useToast(): (message: string, tone?: Toast["tone"]) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (message, tone = "success") => void dispatch(showToast({ message, tone })),
    [dispatch],
  );
}
