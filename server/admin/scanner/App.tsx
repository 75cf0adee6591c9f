import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { type AdminLocale, getLocale, saveLocale } from "../src/lib/locale.ts";
import { Header } from "./components/Header.tsx";
import { useQueueSync } from "./hooks/useQueueSync.ts";
import { useSession } from "./hooks/useSession.ts";
import { type Door, getDoor, saveDoor } from "./lib/door.ts";
import { getMessages } from "./messages.ts";
import { DoorPage } from "./pages/DoorPage.tsx";
import { SetupPage } from "./pages/SetupPage.tsx";
import { SignInPage } from "./pages/SignInPage.tsx";

export function App(): ReactElement {
  const queryClient = useQueryClient();
  const { session, signIn, signOut } = useSession();
  const [locale, setLocale] = useState(getLocale);
  const [door, setDoor] = useState(getDoor);
  const [isChangingDoor, setIsChangingDoor] = useState(false);
  useQueueSync(session !== null);

  useEffect(() => {
    document.documentElement.lang = locale;
    document.title = `${getMessages().title} · Sahna`;
  }, [locale]);

  function changeLocale(nextLocale: AdminLocale): void {
    saveLocale(nextLocale);
    setLocale(nextLocale);
    void queryClient.invalidateQueries();
  }

  function openDoor(nextDoor: Door): void {
    saveDoor(nextDoor);
    setDoor(nextDoor);
    setIsChangingDoor(false);
    // The offset of the long performance list would hide the camera.
    scrollTo(0, 0);
  }

  if (session && door && !isChangingDoor) {
    return <DoorPage door={door} onChangeDoor={() => setIsChangingDoor(true)} />;
  }
  return (
    <main>
      <Header locale={locale} onLocaleChange={changeLocale} />
      {session ? (
        <SetupPage session={session} previousDoor={door} onSubmit={openDoor} onSignOut={signOut} />
      ) : (
        <SignInPage onSignIn={signIn} />
      )}
    </main>
  );
}
