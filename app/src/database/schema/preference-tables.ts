export interface PreferenceTables {
  preferences: {
    key: string;
    /** JSON. */
    value: string;
  };
}
