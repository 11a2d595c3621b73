export const VIOLATION_DESCRIPTIONS = {
  skippedTrack: 'skipped track or lost position',
  stuckWork: 'playback or command that does not resume',
  wrongReport: 'lost or doubled report',
  staleLibrary: 'difference between the library and its server',
  corruptFile: 'corrupt, missing or stray file',
  unhandledRejection: 'unhandled rejection',
  unexpectedError: 'error other than the injected ones',
  leakedSecret: 'token or header value in a database, a file, a log or a request to another host',
  foreignRequest: 'request to a host other than the servers and the chosen renderer',
};

export type ViolationType = keyof typeof VIOLATION_DESCRIPTIONS;
export type ReportViolation = (type: ViolationType, message: string) => void;

export interface Violation {
  type: ViolationType;
  message: string;
  elapsedMs: number;
  /** The actions and faults that preceded it. */
  recentEvents: string;
}
