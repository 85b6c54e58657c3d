/** Runs a command's `main`, prints a failure without its stack, and ends the process. */
export function runMain(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
