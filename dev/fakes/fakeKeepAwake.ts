import type { KeepAwake } from "src/services/keepAwake/KeepAwake";

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    isActive: () => activeTags.size > 0,
    activate(tag) {
      activeTags.add(tag);
      return Promise.resolve();
    },
    deactivate(tag) {
      activeTags.delete(tag);
      return Promise.resolve();
    },
  };
}
