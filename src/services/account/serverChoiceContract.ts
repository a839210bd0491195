/** Which server the sign-in screen talks to. */
export interface ServerChoice {
  /** The web site belongs to the server that it came from; the phone app can use any. */
  editable: boolean;
  /** The address to offer, or an empty string when there is none to guess. */
  suggest(): Promise<string>;
  remember(serverUrl: string): Promise<void>;
}
