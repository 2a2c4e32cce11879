import type { Confirmation } from '@rollbook/contract/accounts';
import { security } from '@rollbook/contract/security';
import { usePathname } from 'expo-router';
import type { ComponentProps } from 'react';
import { useRead, type ApiForm } from '@/platform/api';
import { Column, Field, Form, QueryView, Skeleton, Text } from '@/ui';
import { ProviderButton } from './sso/provider-buttons';
import { TwoStepField } from './two-step/two-step-field';

/** A form that ends in "confirm it is you", with whatever this account has to show. */
export function ConfirmedForm<Values extends Confirmation>({
  children,
  ...props
}: ComponentProps<typeof Form> & { form: ApiForm<Values> }) {
  const form = props.form as unknown as ApiForm<Confirmation>;
  const here = usePathname();
  return (
    <QueryView query={useRead(security.get, {})} skeleton={<Skeleton blocks={[120]} />}>
      {({ mustSignInAgain, hasPassword, twoStep, identities }) =>
        mustSignInAgain ? (
          <Column gap={16}>
            <Text>To confirm it is you, sign in again first.</Text>
            {identities.map(({ id, provider, name }) => (
              <ProviderButton key={id} id={provider} name={name} next={here} />
            ))}
          </Column>
        ) : (
          <Form {...props}>
            {children}
            {hasPassword && (
              <Field
                label="Current password"
                kind="password"
                hint="To confirm it is you."
                {...form.field('password')}
              />
            )}
            {twoStep && <TwoStepField {...form.field('twoStepCode')} />}
          </Form>
        )
      }
    </QueryView>
  );
}
