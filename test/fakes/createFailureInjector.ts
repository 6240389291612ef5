/** Makes the methods of one fake reject. Each fake exposes its injector as `failures`. */
export function createFailureInjector<MethodName extends string>() {
  type Predicate = (argument: string) => boolean;
  const predicates = new Map<MethodName, Predicate>();

  return {
    /** Fails one call of methodName, after successCount calls have succeeded. */
    failOnce(methodName: MethodName, successCount = 0) {
      let callCount = 0;
      predicates.set(methodName, () => callCount++ === successCount);
    },
    /** Fails every call of methodName, or each one whose path, key or identifier matches. */
    failAlways(methodName: MethodName, isMatch: Predicate = () => true) {
      predicates.set(methodName, isMatch);
    },
    clearFailures() {
      predicates.clear();
    },
    /** Called by the fake at the start of each method. */
    throwIfFailing(methodName: MethodName, argument = '') {
      if (predicates.get(methodName)?.(argument)) {
        throw new Error(`Injected failure in ${methodName}(${argument})`);
      }
    },
  };
}
