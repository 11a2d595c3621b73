import { isCertificateError } from './is-certificate-error';

it.each([
  'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'javax.net.ssl.SSLHandshakeException: Chain validation failed',
  'javax.net.ssl.SSLHandshakeException: Unacceptable certificate: CN=Home CA',
  'javax.net.ssl.SSLPeerUnverifiedException: Hostname music.example not verified:',
  'The certificate for this server is invalid.',
  'El certificado de este servidor no es válido.',
  'El certificat d’aquest servidor no és vàlid.',
])('recognizes "%s"', (message) => {
  expect(isCertificateError(new Error(`fetch failed: ${message}`))).toBe(true);
});

it.each([
  'javax.net.ssl.SSLException: Unable to parse TLS packet header',
  'javax.net.ssl.SSLHandshakeException: connection closed',
  'java.net.UnknownHostException: Unable to resolve host "certificate.example": No address associated with hostname',
  'An SSL error has occurred and a secure connection to the server cannot be made.',
  'Could not connect to the server.',
])('does not mistake "%s" for a certificate failure', (message) => {
  expect(isCertificateError(new Error(`fetch failed: ${message}`))).toBe(false);
});
