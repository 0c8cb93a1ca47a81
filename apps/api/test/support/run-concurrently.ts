/** Starts `operation` `count` times at once, and returns the results in the order of the calls. */
export function runConcurrently<Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_value, index) => operation(index)));
}
