/** Runs a script's main function. A failure prints its message to stderr and sets exit code 1. */
export async function runScript(main: () => unknown): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
