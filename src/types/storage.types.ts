/** A stored record that could not be opened. Its bytes stay in storage. */
export interface UnreadableRecord {
  id: string;
  reason: 'corrupt' | 'newerVersion';
}
