import { render, screen, userEvent } from "@testing-library/react-native";
import { createTestServices } from "@dev/testing/createTestServices";
import { i18n } from "@/lib/i18n";
import { ServicesContext } from "@/services/ServicesContext";
import CrashBoundary from ".";

const renderError = new Error("Render failed");

function FailingComponent() {
  throw renderError;
}

async function renderCrash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  await i18n.changeLanguage("en");
  const services = createTestServices("http://127.0.0.1");
  render(
    <ServicesContext value={services}>
      <CrashBoundary>
        <FailingComponent />
      </CrashBoundary>
    </ServicesContext>,
  );
  return services;
}

it("reports a render error", async () => {
  const { crashReporter } = await renderCrash();

  expect(crashReporter.errors).toEqual([renderError]);
});

it("offers a restart", async () => {
  const { restartApp } = await renderCrash();
  await userEvent.press(screen.getByRole("button", { name: "Restart" }));

  expect(restartApp).toHaveBeenCalledTimes(1);
});
