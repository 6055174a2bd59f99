export interface Clock {
  getNowMs(): number;
  /**
   * Calls `listener` at least at every minute boundary and whenever the app returns to the
   * foreground. Returns a function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
