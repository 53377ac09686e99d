/** Runs a command's body. A failure prints its message, not a stack, and sets the exit code. */
export async function runCommand(body: () => void | Promise<void>) {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
