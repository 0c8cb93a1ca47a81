function getRootMessage(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(getRootMessage).join("; ");
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : getRootMessage(error.cause);
}

/** Runs an entry point. A failure prints one line and exits with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(getRootMessage(error));
    process.exit(1);
  }
}
