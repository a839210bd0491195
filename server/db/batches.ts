// Keeps a statement well below the limit on bound parameters.
const BATCH_SIZE = 500;

/** Runs a statement for a long list a batch at a time, and joins what the batches return. */
export async function inBatches<Input, Output>(
  inputs: readonly Input[],
  run: (batch: Input[]) => Promise<Output[]>,
): Promise<Output[]> {
  const outputs: Output[][] = [];
  for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
    outputs.push(await run(inputs.slice(start, start + BATCH_SIZE)));
  }
  return outputs.flat();
}
