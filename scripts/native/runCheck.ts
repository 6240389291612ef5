/** Prints the result. A failure sets the exit code and lets the remaining checks run. */
export function runCheck(description: string, assertCondition: () => void): void {
  try {
    assertCondition();
    console.log(`PASS ${description}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAIL ${description}\n${String(error)}\n`);
  }
}
