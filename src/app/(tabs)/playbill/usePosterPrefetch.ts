import { Image } from "expo-image";
import { useEffect } from "react";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Show } from "@/lib/api/generated/types.gen";

/** Saves every poster to disk, so that an offline start also shows those never scrolled to. */
export function usePosterPrefetch(shows: Show[] | undefined): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !shows?.length) return;
    const urls = shows.flatMap((show) => [show.posterUrl, show.posterThumbnailUrl]);
    void Image.prefetch(urls, "disk");
  }, [isOnline, shows]);
}
