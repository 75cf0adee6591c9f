import { setImmediate as waitForNextTurn } from "node:timers/promises";

const MAX_BATCH_SIZE = 100;
// With two, this process works on one batch while MySQL works on the other.
const MAX_RUNNING_BATCH_COUNT = 2;

export type Batch<Input> = [Input, ...Input[]];

type BatchDefinition<Scope, Input, Output> = {
  /** Only calls with the same group key share a batch. Groups do not wait for each other. */
  getGroupKey?(input: Input): string;
  /** Calls with the same exclusive key go into separate batches, which may run concurrently. */
  getExclusiveKey?(input: Input): string;
  /**
   * Returns an output or an error for each input, in order. After it throws, it runs again for
   * each input alone, so it must be safe to repeat.
   */
  run(scope: Scope, inputs: Batch<Input>): Promise<(Output | Error)[]>;
};

type Call<Input, Output> = {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
};

type Queue<Input, Output> = { calls: Set<Call<Input, Output>>; workerCount: number };

/**
 * Returns a function whose concurrent calls on one `scope` share a call of `run`: those that arrive
 * while earlier batches run form the next one. A call on an idle queue waits for no timer.
 */
export function defineBatch<Scope extends object, Input, Output>({
  getGroupKey,
  getExclusiveKey,
  run,
}: BatchDefinition<Scope, Input, Output>): (scope: Scope, input: Input) => Promise<Output> {
  const queuesByScope = new WeakMap<Scope, Map<string, Queue<Input, Output>>>();

  function takeCalls({ calls }: Queue<Input, Output>): Call<Input, Output>[] {
    const callByKey = new Map<unknown, Call<Input, Output>>();
    for (const call of calls) {
      const key = getExclusiveKey?.(call.input) ?? call;
      if (callByKey.has(key)) continue;
      callByKey.set(key, call);
      calls.delete(call);
      if (callByKey.size === MAX_BATCH_SIZE) break;
    }
    return [...callByKey.values()];
  }

  async function runCalls(scope: Scope, calls: Call<Input, Output>[]): Promise<void> {
    try {
      const outputs = await run(scope, calls.map((call) => call.input) as Batch<Input>);
      calls.forEach((call, index) => {
        const output = outputs[index] as Output | Error;
        if (output instanceof Error) call.reject(output);
        else call.resolve(output);
      });
    } catch (error) {
      if (calls.length === 1) calls[0]?.reject(error);
      else await Promise.all(calls.map((call) => runCalls(scope, [call])));
    }
  }

  async function drainQueue(
    scope: Scope,
    queue: Queue<Input, Output>,
    onIdle: () => void,
  ): Promise<void> {
    queue.workerCount++;
    // The other requests that are ready on the sockets join the first batch.
    await waitForNextTurn();
    while (queue.calls.size > 0) await runCalls(scope, takeCalls(queue));
    if (--queue.workerCount === 0) onIdle();
  }

  return (scope, input) => {
    const queues = queuesByScope.get(scope) ?? new Map<string, Queue<Input, Output>>();
    queuesByScope.set(scope, queues);
    const groupKey = getGroupKey?.(input) ?? "";
    const queue = queues.get(groupKey) ?? { calls: new Set(), workerCount: 0 };
    queues.set(groupKey, queue);

    if (queue.workerCount < MAX_RUNNING_BATCH_COUNT)
      void drainQueue(scope, queue, () => queues.delete(groupKey));
    return new Promise((resolve, reject) => queue.calls.add({ input, resolve, reject }));
  };
}

/** Like `map`, but an error that `convert` throws becomes that input's result. */
export function mapCatching<Input, Output>(
  inputs: Input[],
  convert: (input: Input) => Output,
): (Output | Error)[] {
  return inputs.map((input) => {
    try {
      return convert(input);
    } catch (error) {
      return error as Error;
    }
  });
}

export function excludeErrors<Output>(results: (Output | Error)[]): Output[] {
  return results.filter((result): result is Output => !(result instanceof Error));
}
