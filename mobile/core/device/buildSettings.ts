export type AppVariant = 'development' | 'staging' | 'production';

/** The `extra` member of the app configuration. */
export interface BuildSettings {
  variant: AppVariant;
  /** Has no trailing slash. */
  apiUrl: string;
  /** An empty string turns crash reports off. */
  sentryDsn: string;
}
