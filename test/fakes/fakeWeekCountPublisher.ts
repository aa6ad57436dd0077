import type { WeekCountPublisher, WeekCountSnapshot } from '@services/weekCountPublisher';

export interface FakeWeekCountPublisher extends WeekCountPublisher {
  snapshot: WeekCountSnapshot | null;
}

export function createFakeWeekCountPublisher(): FakeWeekCountPublisher {
  const publisher: FakeWeekCountPublisher = {
    snapshot: null,
    async publishSnapshot(snapshot) {
      publisher.snapshot = snapshot;
    },
    async deleteSnapshot() {
      publisher.snapshot = null;
    },
  };
  return publisher;
}
