import { team } from '@rollbook/contract/team';
import { useRead, useWrite } from '@/platform/api';
import { Button, Card, ConfirmButton, formatCount, QueryView, Row, Section, Skeleton, Text } from '@/ui';

export function TwoStepRulePanel() {
  const { run, ...state } = useWrite(team.setTwoStepRule);
  return (
    <Section title="Two-step sign-in">
      <QueryView query={useRead(team.twoStepRule, {})} skeleton={<Skeleton blocks={[120]} />}>
        {({ required, without, can }) => (
          <Card gap={12}>
            <Text>
              {required
                ? 'It is required of staff. Their duties are on hold until they have set it up.'
                : 'Staff see members’ details. You can require a code from their phone as well as a password.'}
            </Text>
            <Text variant="small" color="muted">
              {without.length > 0
                ? `Not set up yet: ${without.map(({ name }) => name).join(', ')}.`
                : 'Everyone on the staff has set it up.'}
            </Text>
            <Row>
              {required && (
                <Button label="Stop requiring it" {...state} onPress={() => run({ required: false })} />
              )}
              {!required && !can.require && <Button label="Set up mine first" href="/account/two-step" />}
              {!required && can.require && (
                <ConfirmButton
                  label="Require it"
                  question={{
                    title: 'Require two-step sign-in of staff?',
                    text:
                      without.length > 0
                        ? `The duties of ${formatCount(without.length, 'person', 'people')} will be on hold until they set it up. They will be shown how.`
                        : 'New staff will have to set it up before they begin.',
                  }}
                  {...state}
                  onPress={() => run({ required: true })}
                />
              )}
            </Row>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
