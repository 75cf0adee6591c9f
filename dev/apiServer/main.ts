import { SIGN_IN_CODE } from "./fixtures/auth";
import { createTickets } from "./fixtures/tickets";
import { startApiServer } from "./startApiServer";

// Listens on every interface so that a phone on the same network can connect.
void startApiServer({ port: 4000, host: "0.0.0.0" }).then(({ url, state }) => {
  state.tickets = createTickets();
  console.log(
    `In-memory API: ${url}. Sign in with any e-mail address and the code ${SIGN_IN_CODE}.`,
  );
});
