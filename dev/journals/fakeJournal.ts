export interface FakeJournalOptions {
  /** The server's clock, in Unix milliseconds. Sessions expire by it. */
  getNow: () => number;
  /** Seeds the demo data, which is generated relative to the clock at creation. */
  seed: number;
  /** Multiplies the number of generated records. 1 is a usual school year. */
  scale: number;
}

export interface TestLogin {
  description: string;
  loginMethodId: string;
  /** What the user types: into the app's form, or into the provider's page for a web login. */
  values: Record<string, string>;
}
