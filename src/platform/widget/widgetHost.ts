export interface WidgetHost {
  /** Redraws every placed widget from stored data, so flush the store first. */
  requestRedraw(): Promise<void>;
}
