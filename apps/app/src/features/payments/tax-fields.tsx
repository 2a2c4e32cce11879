import type { Tax } from '@rollbook/contract/money';
import type { ApiForm } from '@/platform/api';
import { DecimalField, Switch } from '@/ui';

export function TaxFields({ form, hint }: { form: Pick<ApiForm<{ tax?: Tax }>, 'field'>; hint?: string }) {
  const percent = form.field('tax.percent');
  return (
    <>
      <DecimalField label="Tax" unit="%" optional hint={hint} {...percent} />
      {percent.value ? (
        <Switch
          label="Prices include the tax"
          hint="Otherwise it is added on top."
          {...form.field('tax.included')}
        />
      ) : null}
    </>
  );
}
