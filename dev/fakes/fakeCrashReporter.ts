import type { CrashReporter } from "@/services/crashReporter";

export type FakeCrashReporter = CrashReporter & { errors: Error[] };

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: Error[] = [];
  return { errors, recordError: (error) => void errors.push(error) };
}
