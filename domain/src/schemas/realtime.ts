/** Socket.IO events from the server. They carry no figures: the app refetches. */
export interface ServerEvents {
  /** Records or a target of the line changed. */
  'dashboard:update': (event: { lineId: string }) => void;
}
