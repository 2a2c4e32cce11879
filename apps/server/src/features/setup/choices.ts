import type { Output } from '@rollbook/contract/operation';
import type { setup } from '@rollbook/contract/setup';

/** `Intl` still lists these under names that their cities have given up. */
const RENAMED: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

let choices: Output<typeof setup.choices> | undefined;

/** The server lists these because a phone's JavaScript engine cannot. */
export function listChoices() {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return (choices ??= {
    timeZones: [...new Set(Intl.supportedValuesOf('timeZone')).add('UTC')]
      .map((zone) => RENAMED[zone] ?? zone)
      .sort(),
    currencies: Intl.supportedValuesOf('currency').map((id) => ({
      id,
      name: `${id} · ${names.of(id) ?? id}`,
    })),
  });
}
