import type { ServerChoice } from './serverChoiceContract';

export const serverChoice: ServerChoice = {
  editable: false,
  suggest: async () => window.location.origin,
  remember: async () => undefined,
};
