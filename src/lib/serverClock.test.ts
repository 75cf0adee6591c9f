import { getServerNow, syncServerClock } from "./serverClock";

const DEVICE_TIME = Date.parse("2027-03-06T12:00:00Z");

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(DEVICE_TIME);
  syncServerClock("Sat, 06 Mar 2027 12:00:00 GMT");
});

afterEach(() => jest.mocked(Date.now).mockRestore());

it("follows a server clock that is ten minutes ahead", () => {
  syncServerClock("Sat, 06 Mar 2027 12:10:00 GMT");
  expect(getServerNow()).toBe(DEVICE_TIME + 600_000);
});

it.each(["Sat, 06 Mar 2027 12:00:01 GMT", "not a date"])("ignores the header %s", (dateHeader) => {
  syncServerClock(dateHeader);
  expect(getServerNow()).toBe(DEVICE_TIME);
});
