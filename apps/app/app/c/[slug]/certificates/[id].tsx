export { CertificateScreen as default } from '@/features/certificates/certificate-screen';
