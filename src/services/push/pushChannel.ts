export interface PushNotice {
  locationId: string;
  title: string;
}

/** How notices reach the app. They arrive only between `register` and `unregister`. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onNotice(handler: (notice: PushNotice) => void): () => void;
  unregister(): Promise<void>;
}
