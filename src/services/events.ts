export type Unsubscribe = () => void;

export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
