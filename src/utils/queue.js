/** Returns a function that runs async jobs one at a time, in the order they were given. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    // The caller gets the failure through `result`; the next job only waits for the turn to end.
    last = Promise.allSettled([result]);
    return result;
  };
}
