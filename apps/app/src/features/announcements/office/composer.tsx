import {
  communications,
  MAX_ATTACHMENTS,
  NAME_MARK,
  type AnnouncementAudience,
  type CommunicationDetails,
} from '@rollbook/contract/announcements';
import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, useRead, useWrite } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import {
  Button,
  Card,
  Field,
  Form,
  IconButton,
  QueryView,
  RichTextField,
  Row,
  RowsCard,
  Sheet,
  Text,
  toast,
  WithAside,
} from '@/ui';
import { Attachment } from '../contents';
import { AudienceFields, ChannelsField } from './audience-fields';
import { Preview } from './preview';

const INSERTS = [{ label: "Member's name", text: NAME_MARK }];

export function Composer({ draft, children }: { draft: CommunicationDetails; children: ReactNode }) {
  const { id, title, body, channels, audience } = draft;
  const [isPreviewing, setPreviewing] = useState(false);
  const wantsPreview = useRef(true);
  const form = useForm(communications.save, {
    initial: { id, title, body, channels, audience },
    refreshes: [communications.get, communications.list],
    onDone: () => (wantsPreview.current ? setPreviewing(true) : toast('The draft is saved.')),
  });
  function save(thenPreview: boolean) {
    wantsPreview.current = thenPreview;
    form.submit();
  }
  const choices = useRead(communications.choices, {});
  const chosen = form.values.audience as AnnouncementAudience;
  const reach = useRead(communications.reach, { audience: chosen }, { save: false });

  return (
    <>
      <Form
        form={{ ...form, submit: () => save(true) }}
        submitLabel="Preview and send"
        secondary={{ label: 'Save draft', onPress: () => save(false) }}
      >
        <WithAside
          aside={
            <QueryView query={choices}>
              {({ setUp, ...groups }) => (
                <>
                  <AudienceFields {...groups} {...form.field('audience')} value={chosen} reach={reach} />
                  <ChannelsField setUp={setUp} reach={reach.data} {...form.field('channels')} />
                </>
              )}
            </QueryView>
          }
        >
          <Card>
            <Field label="Subject" {...form.field('title')} />
            <RichTextField label="Message" inserts={INSERTS} {...form.field('body')} />
            <Attachments {...draft} />
          </Card>
        </WithAside>
      </Form>
      <Row justify="center">{children}</Row>
      {isPreviewing && (
        <Sheet title="Preview" onClose={() => setPreviewing(false)}>
          <Preview draft={draft} reach={reach.data} />
        </Sheet>
      )}
    </>
  );
}

function Attachments({ id, attachments }: CommunicationDetails) {
  const refreshes = [communications.get];
  const { run: attach, ...attaching } = useWrite(communications.attach, { refreshes });
  const { run: detach } = useWrite(communications.detach, { refreshes });
  return (
    <>
      {attachments.length > 0 && (
        <RowsCard>
          {attachments.map((file) => (
            <Attachment
              key={file.id}
              file={file}
              actions={
                <IconButton
                  label={`Remove ${file.name}`}
                  icon={X}
                  onPress={() => detach({ id, fileId: file.id })}
                />
              }
            />
          ))}
        </RowsCard>
      )}
      <Row wrap gap={12}>
        <Button
          icon={Paperclip}
          label="Attach a file"
          {...attaching}
          onPress={() => pickFile(OFFICE_DOCUMENTS, (file) => attach({ id, file }))}
        />
        <Text variant="small" color="muted">{`Up to ${MAX_ATTACHMENTS}, and 10 MB in all.`}</Text>
      </Row>
    </>
  );
}
