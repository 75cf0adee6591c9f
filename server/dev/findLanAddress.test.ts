import { expect, it } from "vitest";
import { findLanAddress } from "./findLanAddress.ts";

const loopback = [{ address: "127.0.0.1", family: "IPv4", internal: true }];

it("skips loopback, container and IPv6 addresses", () => {
  const address = findLanAddress({
    lo: loopback,
    docker0: [{ address: "172.17.0.1", family: "IPv4", internal: false }],
    wlan0: [
      { address: "fe80::1", family: "IPv6", internal: false },
      { address: "192.168.1.20", family: "IPv4", internal: false },
    ],
  });

  expect(address).toBe("192.168.1.20");
});

it("returns undefined without a network", () => {
  expect(findLanAddress({ lo: loopback })).toBeUndefined();
});
