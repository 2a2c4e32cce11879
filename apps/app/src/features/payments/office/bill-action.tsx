import { payments } from '@rollbook/contract/payments';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { BulkButton, type Selected } from '@/features/members/bulk/bulk-button';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { QueryView } from '@/ui';
import { BillManyForm } from './bill-form';

export function BillAction(selected: Selected) {
  return (
    useCommunity().can(payments.raiseMany) && (
      <BulkButton label="Bill" icon={Receipt} count={selected.count}>
        <BulkForm {...selected} />
      </BulkButton>
    )
  );
}

function BulkForm({ clear, ...selected }: Selected) {
  return (
    <QueryView query={useRead(payments.choices, {})}>
      {(choices) => <BillManyForm {...selected} choices={choices} onDone={clear} />}
    </QueryView>
  );
}
