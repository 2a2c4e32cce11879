import { applications, type ApplicationForm } from '@rollbook/contract/applications';
import { useRead } from '@/platform/api';
import { Banner } from '@/ui';

/** Warns of the first of these steps whose role nobody holds. */
export function VacancyWarning({ steps }: Pick<ApplicationForm, 'steps'>) {
  const vacantRoles = useRead(applications.forms, {}).data?.vacantRoles;
  const step = steps.find(({ approverRole }) => vacantRoles?.includes(approverRole));
  if (!step) return null;
  return (
    <Banner
      tone="warn"
      title={`Nobody can decide “${step.name}”`}
      text={`Applications will wait at that step until an owner adds ${step.approverRole} to the team.`}
    />
  );
}
