import { cards } from '@rollbook/contract/cards';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useCommunity } from '@/platform/community';
import { Camera } from '@/platform/device/camera';
import { Card, Column, EmptyState, Field, Form, NoAccess, useWidth, WithAside } from '@/ui';
import { RecentScans } from './recent-scans';
import { useScanner, type Scanner } from './use-scanner';
import { Verdict } from './verdict';

export function CardScanner() {
  if (!useCommunity().can(cards.scan)) return <NoAccess />;
  return (
    <WithAside aside={<RecentScans />}>
      <Door />
    </WithAside>
  );
}

function Door() {
  const scanner = useScanner();
  const cameraHeight = useWidth() === 'narrow' ? 220 : 260;
  return (
    <Column gap={16}>
      {scanner.disabledBecause ? (
        <Card>
          <EmptyState
            icon={CloudOff}
            title="Scanning needs a connection"
            text="Each card is checked against the roll as it stands. The scanner comes back by itself."
          />
        </Card>
      ) : (
        <>
          <Camera height={cameraHeight} onCode={scanner.seeCode} />
          <Column role="status" aria-label="Result">
            <Verdict scanner={scanner} />
          </Column>
        </>
      )}
      <NumberEntry scanner={scanner} />
    </Column>
  );
}

/** It shares the camera's one write, so it keeps its own small state where other forms have `useForm`. */
function NumberEntry({
  scanner: { number, setNumber, checkNumber, busy, disabledBecause },
}: {
  scanner: Scanner;
}) {
  const [error, setError] = useState<string>();
  function submit() {
    const problem = cards.scan.input.safeParse({ number }).error?.issues[0]?.message;
    setError(problem);
    if (!problem && !disabledBecause) checkNumber();
  }
  return (
    <Form
      form={{ submit, busy, disabledBecause, error: undefined, claimFocus: () => false }}
      submitLabel="Check number"
    >
      <Field label="Membership number" kind="verbatim" value={number} onChange={setNumber} error={error} />
    </Form>
  );
}
