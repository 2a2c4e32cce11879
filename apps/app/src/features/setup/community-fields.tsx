import { CommunitySettings } from '@rollbook/contract/communities';
import { PICTURES, type Picture } from '@rollbook/contract/files';
import { setup } from '@rollbook/contract/setup';
import Upload from 'lucide-react-native/icons/upload';
import { useRead, type PickedFile } from '@/platform/api';
import { pickFile } from '@/platform/device/pick-file';
import {
  Avatar,
  Button,
  ColorField,
  Column,
  Columns,
  InkCard,
  Labelled,
  namedOptions,
  Row,
  Select,
  Text,
  Theme,
} from '@/ui';

// What setting up a community and changing its settings have in common.

export interface CommunityForm<More extends string = never> {
  values: Partial<Record<Shared, string>>;
  field(name: Shared | More): {
    value: string | undefined;
    onChange: (value: string) => void;
    error?: string;
  };
}
type Shared = 'name' | 'brandColor' | 'timeZone' | 'currency';

/** Nothing while a colour is only half typed. */
export const wholeColor = (typed: string | undefined) =>
  CommunitySettings.shape.brandColor.safeParse(typed).data;

export function ColorWithPreview({ form, logo }: { form: CommunityForm; logo: Picture | null }) {
  const name = form.values.name?.trim() || 'Your association';
  return (
    <>
      <ColorField
        label="Colour"
        hint="Choose one, or type your own. Text stays readable with any."
        {...form.field('brandColor')}
      />
      <Theme brandColor={wholeColor(form.values.brandColor)}>
        <InkCard role="img" aria-label="Preview">
          <Row gap={16}>
            <Avatar name={name} picture={logo} size={64} />
            <Column grow gap={4}>
              <Text variant="caption">Preview</Text>
              <Text variant="heading">{name}</Text>
            </Column>
          </Row>
        </InkCard>
      </Theme>
    </>
  );
}

interface LogoFieldProps {
  logo: Picture | null;
  onChange: (file: PickedFile | null) => void;
  error?: string;
  busy?: boolean;
  disabledBecause?: string;
}

export function LogoField({ logo, onChange, error, ...state }: LogoFieldProps) {
  return (
    <Labelled label="Logo" optional error={error} hint={`${PICTURES.words}. A square one fits best.`}>
      <Row wrap gap={8} align="flex-start">
        <Button
          icon={Upload}
          label={logo ? 'Replace logo' : 'Choose a logo'}
          {...state}
          onPress={() => pickFile(PICTURES, onChange)}
        />
        {logo && <Button kind="quiet" label="Remove logo" onPress={() => onChange(null)} />}
      </Row>
    </Labelled>
  );
}

export function PlaceFields({ form }: { form: CommunityForm }) {
  const choices = useRead(setup.choices, {}, { save: false }).data;
  // A device may know its zone by another name than the server lists.
  const zones = [...new Set([...(choices?.timeZones ?? []), form.values.timeZone ?? 'UTC'])].sort();
  return (
    <Columns>
      <Select
        label="Time zone"
        hint="Terms end at midnight here."
        options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
        {...form.field('timeZone')}
      />
      <Select label="Currency" options={namedOptions(choices?.currencies)} {...form.field('currency')} />
    </Columns>
  );
}
