import { type ReactElement, useEffect } from "react";
import { Navigate } from "react-router-dom";
import { LoadingState } from "../components/LoadingState.tsx";
import { useMenuItems } from "./useMenuItems.ts";

export function HomeRedirect(): ReactElement {
  const { homeItem } = useMenuItems();

  useEffect(() => {
    if (homeItem?.isExternal) window.location.replace(homeItem.path);
  }, [homeItem]);

  if (!homeItem || homeItem.isExternal) return <LoadingState />;
  return <Navigate to={homeItem.path} replace />;
}
