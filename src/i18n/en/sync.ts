export const sync = {
  unsynced_one: '{{count}} unsynced change',
  unsynced_other: '{{count}} unsynced changes',
  downloading: 'Downloading… {{held}} of {{total}} items',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  server: 'The server gave an answer that Stockroom cannot use. Try again in a moment.',
  storage: 'This device’s storage could not be used. Free some space and try again.',
  willRetry: 'Could not sync. Your changes are kept, and Stockroom will keep trying.',
  notStored: 'This device could not store your last change. Keep Stockroom open until it syncs.',
  refused: 'A change was not saved',
  adjusted: 'A change was adjusted',
  moreNotices_one: '{{count}} more notice follows.',
  moreNotices_other: '{{count}} more notices follow.',
} as const;
