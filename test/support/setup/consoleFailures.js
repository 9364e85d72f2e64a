/**
 * Jest setup of the screens project: a call of console.error or console.warn fails the test. A test that expects one
 * replaces the method with `jest.spyOn(console, "error").mockImplementation()`.
 */
import { format } from "node:util";

const messages = [];

function recordConsoleCalls() {
  for (const methodName of ["error", "warn"]) {
    console[methodName] = (...values) => messages.push(`console.${methodName}: ${format(...values)}`);
  }
}

recordConsoleCalls();

afterEach(() => {
  recordConsoleCalls();
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join("\n\n"));
  }
});
