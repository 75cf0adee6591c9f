import type { ReactElement } from "react";
import { Admin, CustomRoutes, memoryStore, Resource } from "react-admin";
import { Route } from "react-router-dom";
import type { StaffRole } from "../api/session.ts";
import { LoadingState } from "../components/LoadingState.tsx";
import { NotFoundPage } from "../components/NotFoundPage.tsx";
import { filterByRole } from "../features/feature.ts";
import { features } from "../features/features.ts";
import { createAdminTheme } from "../theme/createAdminTheme.ts";
import { authProvider } from "./authProvider.ts";
import { dataProvider } from "./dataProvider.ts";
import { HomeRedirect } from "./HomeRedirect.tsx";
import { i18nProvider } from "./i18nProvider.ts";
import { Layout } from "./Layout.tsx";
import { queryClient } from "./queryClient.ts";
import { SignInPage } from "./SignInPage.tsx";

const lightTheme = createAdminTheme("light");
const darkTheme = createAdminTheme("dark");
// List filters can hold viewers' e-mail addresses, which must not persist in the browser.
const store = memoryStore();

const resources = features.flatMap((feature) => feature.resources ?? []);
const routes = features.flatMap((feature) => feature.routes ?? []);

function renderPages(role: StaffRole): ReactElement {
  return (
    <>
      {filterByRole(resources, role).map((resource) => (
        <Resource key={resource.name} {...resource} />
      ))}
      <CustomRoutes>
        {filterByRole(routes, role).map(({ path, element }) => (
          <Route key={path} path={path} element={element} />
        ))}
      </CustomRoutes>
    </>
  );
}

export function App(): ReactElement {
  return (
    <Admin
      title="Sahna"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={store}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      layout={Layout}
      loginPage={SignInPage}
      loading={LoadingState}
      dashboard={HomeRedirect}
      catchAll={NotFoundPage}
      requireAuth
      disableTelemetry
    >
      {renderPages}
    </Admin>
  );
}
