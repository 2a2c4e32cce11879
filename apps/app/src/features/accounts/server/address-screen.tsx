import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { store as outbox } from '@/platform/outbox/store';
import { findServer, nameOfServer } from '@/platform/session/find-server';
import { rememberedServer } from '@/platform/session/server';
import { Banner, CoverScreen, Field, Form, formatCount, Text, type FormState } from '@/ui';

type Choice = Awaited<ReturnType<typeof findServer>>;

export function AddressScreen({ onChosen }: { onChosen: (choice: Choice) => Promise<void> }) {
  const [typed, setTyped] = useState('');
  const [last, setLast] = useState<{ origin: string; unsent: number }>();
  useEffect(() => {
    void Promise.all([rememberedServer(), outbox.all()]).then(
      ([origin, items]) => origin && setLast({ origin, unsent: items.length }),
    );
  }, []);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async () => onChosen(await findServer(typed, { allowsHttp: __DEV__ })),
  });
  const form: FormState = {
    submit: () => isPending || mutate(),
    busy: isPending,
    error: undefined,
    disabledBecause: undefined,
    claimFocus: () => false,
  };
  const stay = last && {
    label: `Stay with ${nameOfServer(last.origin)}`,
    onPress: () => void onChosen({ origin: last.origin, path: undefined }),
  };

  return (
    <CoverScreen
      title="Find your association"
      subtitle="Enter the address of its members' site, or paste a link from it, such as your invitation."
    >
      {last?.unsent ? (
        <Banner
          tone="warn"
          text={`${formatCount(last.unsent, 'post or message has', 'posts or messages have')} not been sent, and will be lost if you change the address.`}
        />
      ) : null}
      <Form form={form} submitLabel="Continue" stacked secondary={isPending ? undefined : stay}>
        <Field
          label="Address or link"
          kind="url"
          placeholder="members.example.org"
          value={typed}
          error={error?.message}
          onChange={(text) => {
            setTyped(text);
            if (error) reset();
          }}
        />
      </Form>
      <Text variant="small" color="muted">
        Each association has an address of its own. Its office can tell you what it is.
      </Text>
    </CoverScreen>
  );
}
