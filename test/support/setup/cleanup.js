/** Jest setup of both projects: runs the registered cleanups after each test. */
import { runCleanups } from "../cleanups.js";

afterEach(runCleanups);
