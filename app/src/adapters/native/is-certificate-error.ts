/** Java does not translate these. A bare SSLException also results from HTTPS to a plain HTTP port. */
const ANDROID_PATTERN =
  /CertPathValidatorException|Certificate\w*Exception|Chain validation failed|Hostname \S+ not verified/;

/**
 * iOS passes only `localizedDescription`, in the app's language: certificate, certificado or certificat.
 * The spaces keep a host name from matching.
 */
const DESCRIPTION_PATTERN = / certifica(te|do|t):? /;

/** Returns whether an error of expo/fetch or react-native-blob-util is a failed certificate validation. */
export function isCertificateError(error: unknown): boolean {
  const message = String(error);
  return ANDROID_PATTERN.test(message) || DESCRIPTION_PATTERN.test(message);
}
