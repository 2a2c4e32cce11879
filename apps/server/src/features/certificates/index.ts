import { certificates } from '@rollbook/contract/certificates';
import { courseCompleted } from '#features/courses';
import { personalData } from '#features/members';
import { anyone, onRecord, read, write, type Feature } from '#platform';
import { followAttendance, mailCertificate } from './attendance';
import { checkPage } from './check-page';
import { certify, revokeCertificate } from './commands';
import { downloadCertificate } from './download';
import createCertificates from './migrations/0162-certificates';
import { exportAll, getCertificate, keepsCertificates, listAll, listOwn } from './queries';

export const certificatesFeature: Feature = {
  migrations: [createCertificates],
  routes: [
    read(certificates.mine, onRecord, listOwn),
    read(certificates.get, onRecord, getCertificate),
    read(certificates.pdf, anyone, downloadCertificate),
    read(certificates.list, keepsCertificates, listAll),
    read(certificates.export, keepsCertificates, exportAll),
    write(certificates.revoke, keepsCertificates, revokeCertificate),
  ],
  plainRoutes: [checkPage],
  jobs: [mailCertificate],
  provides: [
    ...followAttendance,
    courseCompleted.handle(async (tx, { courseId, ...completion }) => {
      await certify(tx, { ...completion, source: 'course', sourceId: courseId, on: tx.today });
    }),
    personalData.provide({
      tables: ['certificates'],
      export: async ({ db }, id) => ({
        certificates: await db
          .selectFrom('certificates')
          .selectAll()
          .where('membershipId', '=', id)
          .execute(),
      }),
      // Its page is public, so it cannot stay with the office as its credits do.
      erase: ({ db }, id) => db.deleteFrom('certificates').where('membershipId', '=', id).execute(),
    }),
  ],
};
