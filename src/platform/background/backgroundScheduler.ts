export interface BackgroundScheduler {
  /** Null turns background sync off. The system treats `intervalMinutes` as a minimum. */
  setSyncInterval(intervalMinutes: number | null): Promise<void>;
}
