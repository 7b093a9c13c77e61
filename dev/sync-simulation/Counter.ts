export class Counter {
  readonly counts = new Map<string, number>();

  getCount(key: string): number {
    return this.counts.get(key) ?? 0;
  }

  incrementCount(key: string, amount = 1): void {
    this.counts.set(key, this.getCount(key) + amount);
  }

  formatCounts(): string {
    return [...this.counts]
      .map(([key, count]) => `${key}=${count}`)
      .sort()
      .join(', ');
  }
}
