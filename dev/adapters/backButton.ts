/** A stand-in for Android's back button. */
export function createBackButton() {
  let handlers: (() => void)[] = [];
  return {
    intercept: (handler: () => void) => {
      handlers.push(handler);
      return () => {
        handlers = handlers.filter((current) => current !== handler);
      };
    },
    /** Returns whether a handler intercepted the press. */
    press: () => {
      const handler = handlers.at(-1);
      handler?.();
      return handler !== undefined;
    },
  };
}
