import { existsSync } from 'node:fs';

export type Environment = Record<string, string | undefined>;

/** Loads `.env` from the working directory. Variables that are already set take precedence. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Reads settings and collects every problem, so that one start reports all of them. */
export class SettingsReader {
  private readonly problems: string[] = [];

  constructor(private readonly environment: Environment) {}

  isSet(name: string): boolean {
    return Boolean(this.environment[name]?.trim());
  }

  reportProblem(problem: string): void {
    this.problems.push(problem);
  }

  /** An error from `parseValue` is recorded as a problem of the setting `name`. */
  readOptional<Value>(name: string, parseValue: (text: string) => Value): Value | undefined {
    const text = this.environment[name]?.trim();
    try {
      return text ? parseValue(text) : undefined;
    } catch (error) {
      this.reportProblem(`${name} is invalid: ${(error as Error).message}`);
      return undefined;
    }
  }

  /** The result is usable only after `assertValid` has returned. */
  readRequired<Value>(name: string, parseValue: (text: string) => Value): Value {
    if (!this.isSet(name)) this.reportProblem(`${name} is missing`);
    return this.readOptional(name, parseValue) as Value;
  }

  assertValid(): void {
    if (this.problems.length > 0)
      throw new Error(['Invalid settings (see .env.example):', ...this.problems].join('\n  '));
  }
}
