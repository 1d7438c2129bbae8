/** Runs a terminal command against `npm run dev`, turning a failure into one plain line. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const unreachable = error.message === 'fetch failed';
    console.error(
      unreachable ? 'Rumfa is not running. Start it with `npm run dev`.' : error.message,
    );
    process.exitCode = 1;
  }
}
