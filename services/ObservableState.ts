/** An immutable state with the `getState` and `subscribe` pair that useSyncExternalStore takes. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  readonly getState = (): State => this.state;

  /** Returns a function that removes the listener. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
