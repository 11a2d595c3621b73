export interface QueueTables {
  queueItems: { uid: number; trackRowId: number };
}
