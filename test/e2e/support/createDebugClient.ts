import type { Page } from '@playwright/test';

import type { DebugController } from '@dev/debug/createDebugController';

type DebugClient = {
  [Name in keyof DebugController]: (
    ...parameters: Parameters<DebugController[Name]>
  ) => Promise<Awaited<ReturnType<DebugController[Name]>>>;
};

/** Forwards each method call to the page's `debugController`. */
export function createDebugClient(page: Page) {
  return new Proxy({} as DebugClient, {
    get:
      (_target, methodName: string) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          call => Reflect.get(globalThis, 'debugController')[call.methodName](...call.parameters),
          { methodName, parameters }
        ),
  });
}
