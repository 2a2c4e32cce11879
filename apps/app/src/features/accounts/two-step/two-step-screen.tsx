import { security, type Security } from '@rollbook/contract/security';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import type { WriteOptions } from '@/platform/api/use-write';
import {
  Banner,
  Card,
  formatCount,
  goBack,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  SheetButton,
  Skeleton,
  Stepper,
  Text,
} from '@/ui';
import { ConfirmedForm } from '../confirmed-form';
import { ProveAddressBanner } from '../prove-address-banner';
import { RecoveryCodes, ScanKey, type Enrolment } from './enrolment';

const STEPS = ['Confirm it is you', 'Scan the key', 'Keep your recovery codes'];

export function TwoStepScreen() {
  const query = useRead(security.get, {});
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const [recovery, setRecovery] = useState<{ codes: string[] }>();

  function draw({ twoStep, can }: Security) {
    if (recovery) return <RecoveryCodes {...recovery} onKept={() => goBack('/account')} />;
    if (enrolment)
      return <ScanKey {...enrolment} onDone={setRecovery} onCancel={() => setEnrolment(undefined)} />;
    if (twoStep) return <Upkeep {...twoStep} onKey={setEnrolment} onCodes={setRecovery} />;
    return (
      <Card>
        <Text>
          Signing in will also take a code from an authenticator app on your phone, so that a stolen password
          is not enough.
        </Text>
        {can.beginTwoStep ? (
          <Confirming operation={security.beginTwoStep} label="Continue" onDone={setEnrolment} />
        ) : (
          <ProveAddressBanner />
        )}
      </Card>
    );
  }

  return (
    <Screen title="Two-step sign-in" back="/account">
      {(enrolment ?? query.data?.twoStep === null) && (
        <Stepper steps={STEPS} current={recovery ? 3 : enrolment ? 2 : 1} />
      )}
      <QueryView query={query} skeleton={<Skeleton blocks={[200]} />}>
        {draw}
      </QueryView>
    </Screen>
  );
}

interface UpkeepProps {
  recoveryCodesLeft: number;
  onKey: (enrolment: Enrolment) => void;
  onCodes: (recovery: { codes: string[] }) => void;
}

function Upkeep({ recoveryCodesLeft, onKey, onCodes }: UpkeepProps) {
  return (
    <>
      <Banner tone="good" title="Two-step sign-in is on" text="Each new sign-in takes a code.">
        <SheetButton label="Turn off" title="Turn off two-step sign-in">
          {() => (
            <Confirming
              operation={security.turnOffTwoStep}
              label="Turn off"
              done="Two-step sign-in is off."
            />
          )}
        </SheetButton>
      </Banner>
      <RowsCard>
        <ListRow
          title="Authenticator app"
          subtitle="The old one works until the new one is set up."
          actions={
            <SheetButton kind="quiet" label="Change app">
              {() => <Confirming operation={security.beginTwoStep} label="Continue" onDone={onKey} />}
            </SheetButton>
          }
        />
        <ListRow
          title="Recovery codes"
          subtitle={`${formatCount(recoveryCodesLeft, 'code')} left`}
          actions={
            <SheetButton kind="quiet" label="New codes">
              {() => (
                <Confirming
                  operation={security.renewRecoveryCodes}
                  label="Replace my codes"
                  onDone={onCodes}
                />
              )}
            </SheetButton>
          }
        />
      </RowsCard>
    </>
  );
}

type Confirmable = (typeof security)['beginTwoStep' | 'renewRecoveryCodes' | 'turnOffTwoStep'];

function Confirming<Op extends Confirmable>({
  operation,
  label,
  ...options
}: { operation: Op; label: string } & WriteOptions<Op>) {
  const form = useForm(operation, { initial: {}, keepDraft: false, ...options });
  return <ConfirmedForm form={form} submitLabel={label} />;
}
