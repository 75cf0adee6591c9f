import { AxiosError } from "axios";
import { i18n } from "@/lib/i18n";
import { getErrorMessage } from "./errors";

function createResponseError(status, data) {
  return new AxiosError("Request failed", undefined, undefined, undefined, { status, data });
}

beforeAll(() => i18n.changeLanguage("en"));

it.each([
  [
    "a rejected request",
    createResponseError(409, { message: "Seat no longer available" }),
    /^Seat no longer available$/,
  ],
  ["a timeout", new AxiosError("timeout", "ECONNABORTED"), /^This is taking too long/],
  ["a dropped connection", new AxiosError("Network Error", "ERR_NETWORK"), /^Can't reach Sahna/],
  ["a proxy's 503 page", createResponseError(503, "<html>"), /^Sahna is busy right now/],
  ["a programming error", new TypeError("x is undefined"), /^Something went wrong/],
])("describes %s", (_description, error, expectedMessage) => {
  expect(getErrorMessage(error)).toMatch(expectedMessage);
});
