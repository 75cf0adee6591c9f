import { setImmediate as waitForNextTurn } from "node:timers/promises";

const MAX_BATCH_SIZE = 100;

export type Batch<Input> = [Input, ...Input[]];

type BatchDefinition<Scope, Input, Output> = {
  /** Only calls with the same group key share a batch. Groups do not wait for each other. */
  getGroupKey?(input: Input): string;
  /** Calls with the same exclusive key go into separate batches, in order. */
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

/**
 * Returns a function whose concurrent calls on one `scope` share a call of `run`: those that arrive
 * while a batch runs form the next one. A call on an idle queue starts in the same turn of the
 * event loop.
 */
export function defineBatch<Scope extends object, Input, Output>({
  getGroupKey,
  getExclusiveKey,
  run,
}: BatchDefinition<Scope, Input, Output>): (scope: Scope, input: Input) => Promise<Output> {
  type Queue = Set<Call<Input, Output>>;
  const queuesByScope = new WeakMap<Scope, Map<string, Queue>>();

  function takeCalls(queue: Queue): Call<Input, Output>[] {
    const callByKey = new Map<unknown, Call<Input, Output>>();
    for (const call of queue) {
      const key = getExclusiveKey?.(call.input) ?? call;
      if (callByKey.has(key)) continue;
      callByKey.set(key, call);
      queue.delete(call);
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

  async function drainQueue(scope: Scope, queues: Map<string, Queue>, key: string): Promise<void> {
    const queue: Queue = new Set();
    queues.set(key, queue);
    do {
      await waitForNextTurn();
      await runCalls(scope, takeCalls(queue));
    } while (queue.size > 0);
    queues.delete(key);
  }

  return (scope, input) => {
    const queues = queuesByScope.get(scope) ?? new Map<string, Queue>();
    queuesByScope.set(scope, queues);
    const groupKey = getGroupKey?.(input) ?? "";
    if (!queues.has(groupKey)) void drainQueue(scope, queues, groupKey);
    return new Promise((resolve, reject) => queues.get(groupKey)?.add({ input, resolve, reject }));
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
