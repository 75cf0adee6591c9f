import { describe, expect, it } from "vitest";
import { hashTicketKey } from "../../../src/modules/checkIns/scannerProtocol.ts";
import { checkOffline } from "./checkOffline.ts";

const CODE = "K7M4-92QD";
const FORMER_CODE = "2222-3333";
const REQUESTED_AT = 1000;

function createManifest(result = "accepted") {
  const hashes = [hashTicketKey("p1", CODE)];
  const replacedHashes = [hashTicketKey("p1", FORMER_CODE)];
  const tickets = [{ id: "t1", result, hashes, replacedHashes }];
  return { performanceId: "p1", requestedAt: REQUESTED_AT, tickets };
}

function createRecord({ isUndone = false, isQueued = true, updatedAt = 0 } = {}) {
  const checkIn = { result: "accepted", ticket: { id: "t1" }, entrance: "North", isUndone };
  return { checkIn, isQueued, updatedAt };
}

describe("checkOffline", () => {
  it("accepts a listed code typed under the Russian layout", () => {
    expect(checkOffline("л7ь492йв", createManifest(), []).result).toBe("accepted");
  });

  it("reports a code that is not listed as unknown", () => {
    expect(checkOffline("AAAA-BBBB", createManifest(), []).result).toBe("unknown");
  });

  it("reports a former code as replaced", () => {
    expect(checkOffline(FORMER_CODE, createManifest(), []).result).toBe("replaced");
  });

  it("refuses a ticket whose admission is queued", () => {
    expect(checkOffline(CODE, createManifest(), [createRecord()])).toMatchObject({
      result: "already_used",
      ticket: { entrance: "North" },
    });
  });

  it("refuses a ticket admitted online after the manifest was requested", () => {
    const record = createRecord({ isQueued: false, updatedAt: REQUESTED_AT + 1 });
    expect(checkOffline(CODE, createManifest(), [record]).result).toBe("already_used");
  });

  it("trusts a manifest that is newer than a sent admission", () => {
    const record = createRecord({ isQueued: false, updatedAt: REQUESTED_AT - 1 });
    expect(checkOffline(CODE, createManifest(), [record]).result).toBe("accepted");
  });

  it("accepts a ticket again after an undo", () => {
    const records = [createRecord({ isUndone: true })];
    expect(checkOffline(CODE, createManifest("already_used"), records).result).toBe("accepted");
  });

  it("keeps a refunded ticket refused after an undo", () => {
    const records = [createRecord({ isUndone: true })];
    expect(checkOffline(CODE, createManifest("refunded"), records).result).toBe("refunded");
  });
});
