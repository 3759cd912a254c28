// Jest compares typed arrays key by key, which is slow for the content of files. Undefined leaves a pair to Jest.
expect.addEqualityTesters([
  (left, right) =>
    left instanceof Uint8Array && right instanceof Uint8Array
      ? Buffer.compare(left, right) === 0
      : undefined,
]);
