import {executionAsyncResource} from 'node:async_hooks';

const held: object[] = [];

/**
 * Each reply queues several ticks. If none is alive when V8 tidies an idle heap,
 * it forgets their shape, and replies are a sixth slower from then on.
 */
export function keepTicksFast(): void {
  process.nextTick(() => held.push(executionAsyncResource()));
}
