import { EventEmitter } from 'node:events';

/** Wakes the requests that wait for news. A topic is the id of an inventory or of a user. */
export interface Announcer {
  /** Call after the commit, or a woken reader would find nothing new. */
  announce(topic: string): void;
  /** Returns the function that stops listening. */
  listen(topics: readonly string[], wake: () => void): () => void;
  /** Wakes everyone, so that the server can stop. */
  wakeAll(): void;
}

const EVERYONE = Symbol('everyone');

export function createAnnouncer(): Announcer {
  const events = new EventEmitter().setMaxListeners(0);
  return {
    announce: (topic) => void events.emit(topic),
    listen(topics, wake) {
      const names = [EVERYONE, ...topics];
      for (const name of names) events.on(name, wake);
      return () => names.forEach((name) => events.off(name, wake));
    },
    wakeAll: () => void events.emit(EVERYONE),
  };
}
