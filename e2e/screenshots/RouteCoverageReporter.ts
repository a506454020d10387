import type { FullResult, Reporter, TestCase, TestResult } from '@playwright/test/reporter';

import { isEveryScreenSelected } from './selection';

/** Fails a run of all screens when the app has a route that none of them shows. `defineScreens` adds the annotations. */
export default class RouteCoverageReporter implements Reporter {
  private readonly declaredRoutes = new Set<string>();
  private readonly capturedRoutes = new Set<string>();

  onTestEnd(_test: TestCase, { annotations }: TestResult): void {
    for (const { type, description = '' } of annotations) {
      if (type === 'declaredRoute') this.declaredRoutes.add(description);
      if (type === 'capturedRoute') this.capturedRoutes.add(description);
    }
  }

  async onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    const missingRoutes = [...this.declaredRoutes].filter((name) => !this.capturedRoutes.has(name));
    if (!isEveryScreenSelected || missingRoutes.length === 0) return { status };
    console.error(`No screen in e2e/screens shows routes=${missingRoutes.join(',')}`);
    return { status: 'failed' };
  }
}
