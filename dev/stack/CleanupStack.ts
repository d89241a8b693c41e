/** Undoes started services in reverse order. */
export class CleanupStack {
  private readonly steps: (() => unknown)[] = [];

  addStep(step: () => unknown): void {
    this.steps.push(step);
  }

  /** Runs each step once. A failing step is reported, and the rest still run. */
  async runSteps(): Promise<void> {
    for (const step of this.steps.splice(0).reverse()) {
      try {
        await step();
      } catch (error) {
        console.error('A cleanup step failed:', error);
      }
    }
  }
}
