import { describe, expect, it, vi } from "vitest";
import { defineBatch, mapCatching } from "./batch.ts";

function createUpperCaseBatch(options = {}) {
  const batches: string[][] = [];
  const convert = defineBatch<object, string, string>({
    ...options,
    async run(_scope, inputs) {
      batches.push(inputs);
      if (inputs.includes("throw")) throw new Error("Batch failed");
      return inputs.map((input) =>
        input === "refuse" ? new Error("Refused") : input.toUpperCase(),
      );
    },
  });
  const scope = {};
  const callAll = (inputs: string[]) =>
    Promise.all(inputs.map((input) => convert(scope, input).catch((error) => error.message)));
  return { batches, convert, callAll };
}

describe("defineBatch", () => {
  it("gives each concurrent call its own output from one batch", async () => {
    const { batches, callAll } = createUpperCaseBatch();
    expect(await callAll(["a", "b"])).toEqual(["A", "B"]);
    expect(batches).toEqual([["a", "b"]]);
  });

  it("rejects only the call whose output is an error", async () => {
    const { callAll } = createUpperCaseBatch();
    expect(await callAll(["a", "refuse"])).toEqual(["A", "Refused"]);
  });

  it("runs each call alone after a batch throws", async () => {
    const { callAll } = createUpperCaseBatch();
    expect(await callAll(["a", "throw", "b"])).toEqual(["A", "Batch failed", "B"]);
  });

  it("accepts a call after the queue has drained", async () => {
    const { callAll } = createUpperCaseBatch();
    await callAll(["throw"]);
    expect(await callAll(["a"])).toEqual(["A"]);
  });

  it("puts calls with one exclusive key into consecutive batches", async () => {
    const { batches, callAll } = createUpperCaseBatch({
      getExclusiveKey: (input: string) => input[0],
    });
    await callAll(["a1", "a2", "b1", "a3"]);
    expect(batches).toEqual([["a1", "b1"], ["a2"], ["a3"]]);
  });

  it("limits a batch to 100 calls", async () => {
    const { batches, callAll } = createUpperCaseBatch();
    await callAll(Array(101).fill("a"));
    expect(batches.map((batch) => batch.length)).toEqual([100, 1]);
  });

  it("keeps scopes apart", async () => {
    const { batches, convert } = createUpperCaseBatch();
    await Promise.all([convert({}, "a"), convert({}, "b")]);
    expect(batches).toEqual([["a"], ["b"]]);
  });

  it("collects the calls that arrive during a batch into the next one", async () => {
    const scope = {};
    const lateCalls: Promise<string>[] = [];
    const run = vi.fn(async (_scope, inputs) => {
      if (inputs[0] === "a") lateCalls.push(echo(scope, "b"), echo(scope, "c"));
      return inputs;
    });
    const echo = defineBatch<object, string, string>({ run });

    await echo(scope, "a");
    await Promise.all(lateCalls);

    expect(run.mock.calls.map(([, inputs]) => inputs)).toEqual([["a"], ["b", "c"]]);
  });

  it("does not make a group wait for another group's batch", async () => {
    const scope = {};
    const echo = defineBatch<object, string, string>({
      getGroupKey: (input) => input,
      run: (_scope, inputs) =>
        inputs[0] === "blocked" ? new Promise(() => {}) : Promise.resolve(inputs),
    });
    void echo(scope, "blocked");
    expect(await echo(scope, "a")).toBe("a");
  });
});

describe("mapCatching", () => {
  it("returns a thrown error in its input's position", () => {
    expect(mapCatching(["1", "{", "2"], JSON.parse)).toEqual([1, expect.any(SyntaxError), 2]);
  });
});
